import ICAL from 'ical.js';

/** The properties that the importer reads. A malformed line of any other has no effect. */
export const PROPERTY_NAMES = [
  'ATTENDEE',
  'DESCRIPTION',
  'DTEND',
  'DTSTAMP',
  'DTSTART',
  'DURATION',
  'EXDATE',
  'EXRULE',
  'METHOD',
  'RDATE',
  'RECURRENCE-ID',
  'RRULE',
  'SEQUENCE',
  'STATUS',
  'SUMMARY',
  'TZID',
  'TZOFFSETFROM',
  'TZOFFSETTO',
  'UID',
  'X-MICROSOFT-CDO-ALLDAYEVENT',
] as const;

type PropertyName = (typeof PROPERTY_NAMES)[number];

/** The unparsed content lines of one component, by upper-case property name. */
export type Component = Map<string, string[]>;

export interface ContentLine {
  /** Parameter values by lower-case name. */
  parameters: Partial<Record<string, string>>;
  value: string;
}

/** The most values that the EXDATE or RDATE lines of one component may list. */
export const MAX_LIST_LENGTH = 2000;

/** The name and parameters: everything up to the first colon outside quotes. */
const PREFIX_PATTERN = /^[^":]*(?:"[^"]*"[^":]*)*:/;

/** Exchange omits the quotes around a TZID that has a colon, such as `(UTC+01:00) Amsterdam`. */
const UNQUOTED_TZID_PATTERN = /^([\w-]+;TZID=)([^";]{1,100})(?=:\d{8}T)/i;

/** ical.js parses parameters in quadratic time, so those of a longer prefix are ignored. */
const MAX_PREFIX_LENGTH = 500;

/** Declares no value types, so that ical.js accepts a line without its value. */
const UNTYPED_DESIGN_SET = {
  name: 'untyped',
  value: {},
  param: {},
  property: {},
  propertyGroups: false,
};

const { text: textType } = ICAL.design.icalendar.value as {
  text: Record<'fromICAL' | 'toICAL', (text: string) => string>;
};

/**
 * Leaves the value as written, since ical.js accepts and alters impossible dates. A line with a
 * syntax error has an empty value, which no reader accepts as a date or a rule.
 */
export function parseContentLine(rawLine: string): ContentLine {
  const line = rawLine.replace(UNQUOTED_TZID_PATTERN, '$1"$2"');
  const prefix = PREFIX_PATTERN.exec(line)?.[0];
  const parameters = prefix && parseParameters(prefix);
  if (!parameters) return { parameters: {}, value: '' };
  return { parameters, value: line.slice(prefix.length).trim() };
}

function parseParameters(prefix: string): ContentLine['parameters'] | null {
  if (!prefix.includes(';') || prefix.length > MAX_PREFIX_LENGTH) return {};
  try {
    const [, parameters] = ICAL.parse.property(prefix, UNTYPED_DESIGN_SET) as [
      string,
      ContentLine['parameters'],
    ];
    return parameters;
  } catch {
    return null;
  }
}

export function readContentLine(component: Component, name: PropertyName): ContentLine | null {
  const line = component.get(name)?.[0];
  return line === undefined ? null : parseContentLine(line);
}

/** Returns the values of all `name` lines, or null if one is unreadable or there are too many. */
export function readValueList<Value>(
  component: Component,
  name: PropertyName,
  parseValue: (line: ContentLine) => Value | null,
): Value[] | null {
  const values: Value[] = [];
  for (const line of component.get(name) ?? []) {
    const { value: list, parameters } = parseContentLine(line.replace(/,$/, ''));
    for (const item of list.split(',', MAX_LIST_LENGTH + 1)) {
      const value = parseValue({ value: item.trim(), parameters });
      if (value === null || values.length === MAX_LIST_LENGTH) return null;
      values.push(value);
    }
  }
  return values;
}

export function hasConflictingLines(component: Component, name: PropertyName): boolean {
  const lines = component.get(name) ?? [];
  return lines.some((line) => line !== lines[0]);
}

/** Returns the unescaped text of a property, or an empty string if it is absent. */
export function readText(component: Component, name: PropertyName): string {
  return textType.fromICAL(readContentLine(component, name)?.value ?? '');
}

export function escapeText(text: string): string {
  return textType.toICAL(text);
}

/** Replaces line breaks and other control characters with a space. */
export function toSingleLine(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ').trim();
}
