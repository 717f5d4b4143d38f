import ICAL from 'ical.js';

/** The unparsed content lines of one component, by upper-case property name. */
export type Component = Map<string, string[]>;

export interface ContentLine {
  /** Parameter values by lower-case name. */
  parameters: Partial<Record<string, string>>;
  value: string;
}

/** Far more than a title, note or date list needs. ical.js parses parameters in quadratic time. */
const MAX_LINE_LENGTH = 100_000;

/** Leaves every value as written, since ical.js's date types accept and alter impossible dates. */
const RAW_DESIGN_SET = { name: 'raw', value: {}, param: {}, property: {}, propertyGroups: false };

const { text: textType } = ICAL.design.icalendar.value as {
  text: Record<'fromICAL' | 'toICAL', (text: string) => string>;
};

/** A line with a syntax error has an empty value, which no reader accepts as a date or a rule. */
export function parseContentLine(line: string): ContentLine {
  try {
    const [, parameters, , value] = ICAL.parse.property(
      line.slice(0, MAX_LINE_LENGTH),
      RAW_DESIGN_SET,
    ) as [name: string, parameters: ContentLine['parameters'], type: string, value: string];
    return { parameters, value: value.trim() };
  } catch {
    return { parameters: {}, value: '' };
  }
}

export function readContentLine(component: Component, name: string): ContentLine | null {
  const line = component.get(name)?.[0];
  return line === undefined ? null : parseContentLine(line);
}

export function hasConflictingLines(component: Component, name: string): boolean {
  const lines = component.get(name) ?? [];
  return lines.some((line) => line !== lines[0]);
}

/** Returns the unescaped text of a property, or an empty string if it is absent. */
export function readText(component: Component, name: string): string {
  return textType.fromICAL(readContentLine(component, name)?.value ?? '');
}

export function escapeText(text: string): string {
  return textType.toICAL(text);
}

/** Replaces line breaks and other control characters with a space. */
export function toSingleLine(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ').trim();
}
