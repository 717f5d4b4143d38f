import ICAL from 'ical.js';

export interface RecurrenceRule {
  /** The RRULE value without COUNT and UNTIL. */
  pattern: string;
  frequency: string;
  count: number | null;
  until: string | null;
  isMoreThanDaily: boolean;
}

const MAX_RULE_LENGTH = 500;
const SUB_DAILY_FREQUENCIES = ['SECONDLY', 'MINUTELY', 'HOURLY'];

/** Both libraries ignore an unknown or zero part, which would silently give other dates. */
const SUPPORTED_PART_PATTERNS = [
  /^(?:FREQ|UNTIL|WKST|SKIP|BYDAY|BYHOUR|BYMINUTE|BYSECOND|X-[\w-]+)=./,
  /^(?:COUNT|INTERVAL)=0*[1-9]\d*$/,
  /^(?:BYMONTH|BYMONTHDAY|BYYEARDAY|BYWEEKNO|BYSETPOS)=[+-]?0*[1-9][\d,+-]*$/,
  /^RSCALE=GREGORIAN$/,
];

/** Returns null for a malformed or unsupported RRULE value. */
export function parseRecurrenceRule(value: string): RecurrenceRule | null {
  if (value.length > MAX_RULE_LENGTH) return null;
  // Exchange writes spaces into BYDAY lists, and some exporters end the rule with a semicolon.
  const parts = value.toUpperCase().replace(/\s/g, '').split(';').filter(Boolean);
  if (!parts.every(isSupportedPart)) return null;

  const pattern = parts.filter((part) => !/^(?:COUNT|UNTIL)=/.test(part)).join(';');
  const frequency = findPartValue(parts, 'FREQ');
  const count = findPartValue(parts, 'COUNT');
  if (frequency === null || hasRepeatedName(parts) || !hasValidValues(pattern)) return null;
  return {
    pattern,
    frequency,
    count: count === null ? null : Number(count),
    until: findPartValue(parts, 'UNTIL'),
    isMoreThanDaily:
      SUB_DAILY_FREQUENCIES.includes(frequency) ||
      parts.some((part) => /^BY(?:HOUR|MINUTE|SECOND)=.*,/.test(part)),
  };
}

function isSupportedPart(part: string): boolean {
  return SUPPORTED_PART_PATTERNS.some((pattern) => pattern.test(part));
}

function findPartValue(parts: string[], name: string): string | null {
  return parts.find((part) => part.startsWith(`${name}=`))?.slice(name.length + 1) ?? null;
}

function hasRepeatedName(parts: string[]): boolean {
  return new Set(parts.map((part) => part.split('=')[0])).size < parts.length;
}

function hasValidValues(pattern: string): boolean {
  try {
    ICAL.Recur.fromString(pattern);
    return true;
  } catch {
    return false;
  }
}
