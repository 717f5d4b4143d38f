import type { ImportEvent, ImportReason, ImportResult } from '../../schemas/imports.js';
import { countNights } from '../dateRange.js';
import { toStayReference } from '../stayReference.js';
import type { ClassifiedEvent } from './classifyEvents.js';

const SKIP_REASONS: ImportReason[] = ['already_added', 'dates_changed', 'duplicate_in_file'];

export function toImportResult(classifiedEvents: ClassifiedEvent[]): ImportResult {
  const events = classifiedEvents.map(toImportEvent);
  return {
    newCount: events.filter(({ status }) => status === 'new').length,
    skippedCount: events.filter(({ status }) => status === 'skipped').length,
    invalidCount: events.filter(({ status }) => status === 'invalid').length,
    events,
  };
}

function toImportEvent({
  reason,
  range,
  details,
  guest,
  relatedStay,
}: ClassifiedEvent): ImportEvent {
  return {
    status: getStatus(reason),
    reason,
    title: details.title,
    startDate: range?.startDate ?? null,
    endDate: range?.endDate ?? null,
    nightCount: range && Math.max(countNights(range), 0),
    kind: guest.kind,
    guestEmail: guest.guestEmail,
    titleTruncated: details.titleTruncated,
    noteTruncated: details.noteTruncated,
    relatedStay: relatedStay ? toStayReference(relatedStay) : null,
  };
}

function getStatus(reason: ImportReason | null): ImportEvent['status'] {
  if (reason === null) return 'new';
  return SKIP_REASONS.includes(reason) ? 'skipped' : 'invalid';
}
