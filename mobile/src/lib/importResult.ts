import type { ImportEvent, ImportResult } from '../api/generated';

/** The groups that need the user's attention come first, since a list can have 2,000 rows. */
const GROUP_KEYS = ['invalid', 'changed', 'new', 'skipped'] as const;

export type ImportGroupKey = (typeof GROUP_KEYS)[number];

/** A section of a SectionList. */
export interface ImportGroup {
  key: ImportGroupKey;
  data: ImportEvent[];
}

export function getImportGroupKey({ status, reason }: ImportEvent): ImportGroupKey {
  return reason === 'dates_changed' ? 'changed' : status;
}

export function groupImportEvents(events: ImportEvent[]): ImportGroup[] {
  return GROUP_KEYS.map((key) => ({
    key,
    data: events.filter((event) => getImportGroupKey(event) === key),
  })).filter((group) => group.data.length > 0);
}

/** Whether two results for the same file give each event the same status. */
export function haveSameStatuses(first: ImportResult, second: ImportResult): boolean {
  return (
    first.events.length === second.events.length &&
    first.events.every((event, index) => event.status === second.events[index]?.status)
  );
}
