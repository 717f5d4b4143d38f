// Constructing a formatter costs about fifty times as much as using one.
const dateFormatters = new Map<string, Intl.DateTimeFormat>();

/** Throws a RangeError if `timeZone` is unknown. */
function getDateFormatter(timeZone: string): Intl.DateTimeFormat {
  // Zone names are case-insensitive, so a lowercase key bounds the cache by the number of zones.
  const cacheKey = timeZone.toLowerCase();
  let formatter = dateFormatters.get(cacheKey);
  if (!formatter) {
    // The Swedish short date format is YYYY-MM-DD.
    formatter = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short' });
    dateFormatters.set(cacheKey, formatter);
  }
  return formatter;
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    getDateFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** Returns the calendar date of `instant` in `timeZone`, as YYYY-MM-DD. */
export function getLocalDate(instant: Date, timeZone: string): string {
  return getDateFormatter(timeZone).format(instant);
}
