export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  destructive?: boolean;
}

export interface DialogGateway {
  /** Resolves to false when the dialog is cancelled or dismissed. */
  requestConfirmation(options: ConfirmationOptions): Promise<boolean>;
}
