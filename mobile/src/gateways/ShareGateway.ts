export interface CalendarFile {
  /** Ends in `.ics` and contains no path separator. */
  fileName: string;
  content: string;
}

/** Opens the system share sheet. The promises also resolve when the user cancels it. */
export interface ShareGateway {
  shareCalendarFile(file: CalendarFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
