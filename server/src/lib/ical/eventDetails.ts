import { createHash } from 'node:crypto';
import { LIMITS } from '../../limits.js';
import { emailSchema } from '../../schemas/common.js';
import { parseContentLine, readText, toSingleLine, type Component } from './contentLines.js';

export interface EventDetails {
  title: string | null;
  note: string | null;
  titleTruncated: boolean;
  noteTruncated: boolean;
  attendeeEmails: string[];
}

const MAX_UID_LENGTH = 500;
const MAX_ATTENDEES = 500;

export function readEventDetails(event: Component): EventDetails {
  const summary = toSingleLine(readText(event, 'SUMMARY'));
  const description = readText(event, 'DESCRIPTION')
    .replace(/[^\P{Cc}\n\t]/gu, '')
    .trim();
  const title = truncateText(summary, LIMITS.stayTitleLength);
  const note = truncateText(description, LIMITS.stayNoteLength);
  return {
    title: title || null,
    note: note || null,
    titleTruncated: title !== summary,
    noteTruncated: note !== description,
    attendeeEmails: (event.get('ATTENDEE') ?? [])
      .slice(0, MAX_ATTENDEES)
      .flatMap((line) => parseAttendeeEmail(line) ?? []),
  };
}

/** Fills each detail that `override` lacks from its series. */
export function inheritDetails(override: EventDetails, series: EventDetails): EventDetails {
  const { title, titleTruncated } = override.title === null ? series : override;
  const { note, noteTruncated } = override.note === null ? series : override;
  const { attendeeEmails } = override.attendeeEmails.length === 0 ? series : override;
  return { title, titleTruncated, note, noteTruncated, attendeeEmails };
}

/** An oversized UID is hashed, since every occurrence of a series stores a copy. */
export function readUid(event: Component): string | null {
  const uid = readText(event, 'UID');
  if (uid === '') return null;
  return uid.length > MAX_UID_LENGTH ? createHash('sha256').update(uid).digest('hex') : uid;
}

/** Counts code points, as the stay schema does. Each takes at most two code units. */
function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const codePoints = Array.from(text.slice(0, 2 * maxLength));
  return codePoints.slice(0, maxLength).join('').trimEnd();
}

function parseAttendeeEmail(line: string): string | undefined {
  const { value, parameters } = parseContentLine(line);
  return (
    emailSchema.safeParse(value.replace(/^mailto:/i, '')).data ??
    emailSchema.safeParse(parameters.email).data
  );
}
