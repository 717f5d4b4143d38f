import { ApiError } from '../apiError.js';

// Files made from text templates indent event delimiters, which unfolding would hide. After a line
// of full length (71 to 75 bytes) the white space is a real fold.
const INDENTED_DELIMITER_PATTERN = /\n(?<!\n[^\n]{71,75}\n)[ \t]+(?=(?:BEGIN|END):VEVENT *\n)/gi;

/** Returns the unfolded text of an iCalendar file, with LF line ends. */
export function decodeCalendar(file: Buffer): string {
  // Exporters fold inside multi-byte characters, so unfolding works on bytes (latin1 keeps them).
  const unfolded = file
    .toString('latin1')
    .replace(/[\r\n]+/g, '\n')
    .replace(INDENTED_DELIMITER_PATTERN, '\n')
    .replace(/\n[ \t]/g, '');
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(Buffer.from(unfolded, 'latin1'));
  } catch {
    throw new ApiError('import_not_utf8', 'file is not valid UTF-8; unpack a zipped export first');
  }
}
