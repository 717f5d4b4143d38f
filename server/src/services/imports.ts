import { randomUUID } from 'node:crypto';
import type { AppContext } from '../context.js';
import { runInTransaction, type Database } from '../db/database.js';
import type { StayRow } from '../db/schema/stays.js';
import { classifyEvents, type ClassifiedEvent } from '../lib/ical/classifyEvents.js';
import { toImportResult } from '../lib/ical/importResult.js';
import type { CalendarEvent } from '../lib/ical/parseCalendar.js';
import type { ImportResult } from '../schemas/imports.js';
import type { PropertyAccess } from './authorization.js';
import { listMembers } from './memberQueries.js';
import { notifyStayChange } from './notifications.js';
import { insertStayRow } from './stayQueries.js';
import { assertStayCapacity, isBeyondBookingWindow } from './stayRules.js';
import { listStaySummaries } from './staySummaries.js';

type NewEvent = Extract<ClassifiedEvent, { reason: null }>;

export function previewImport(
  { db }: AppContext,
  access: PropertyAccess,
  events: CalendarEvent[],
): ImportResult {
  return toImportResult(classifyForProperty(db, access, events));
}

export function commitImport(
  context: AppContext,
  access: PropertyAccess,
  events: CalendarEvent[],
): ImportResult {
  const { db, clock } = context;
  const now = clock.now();
  const { result, stays } = runInTransaction(db, () => {
    const classifiedEvents = classifyForProperty(db, access, events);
    const rows = classifiedEvents.filter(isNewEvent).map((event) => toStayRow(event, access, now));
    for (const row of rows) insertStayRow(db, row);
    return { result: toImportResult(classifiedEvents), stays: rows };
  });
  notifyStayChange(context, { actorId: access.userId, action: 'created', stays });
  return result;
}

function classifyForProperty(
  db: Database,
  access: PropertyAccess,
  events: CalendarEvent[],
): ClassifiedEvent[] {
  const { propertyId } = access;
  const classifiedEvents = classifyEvents(events, {
    stays: listStaySummaries(db, propertyId),
    membersByEmail: new Map(listMembers(db, propertyId).map((member) => [member.email, member])),
    isBeyondWindow: (stay) => isBeyondBookingWindow(access, stay),
  });
  assertStayCapacity(db, propertyId, classifiedEvents.filter(isNewEvent).length);
  return classifiedEvents;
}

function isNewEvent(event: ClassifiedEvent): event is NewEvent {
  return event.reason === null;
}

function toStayRow(
  { range, guest, details, importUid }: NewEvent,
  access: PropertyAccess,
  now: Date,
): Omit<StayRow, 'version'> {
  return {
    id: randomUUID(),
    propertyId: access.propertyId,
    kind: guest.kind,
    startDate: range.startDate,
    endDate: range.endDate,
    guestEmail: guest.guestEmail,
    guestUserId: guest.guestUserId,
    title: details.title,
    note: details.note,
    source: 'import',
    importUid,
    createdBy: access.userId,
    updatedAt: now,
  };
}
