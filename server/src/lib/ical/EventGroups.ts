import type { TimeZoneResolver } from './calendarTime.js';
import { readText, type Component } from './contentLines.js';
import { readEventDetails, readUid, type EventDetails } from './eventDetails.js';
import { readEventDates, type DatedEvent } from './eventPeriod.js';

type Series = DatedEvent & { details: EventDetails };

interface Revision {
  event: Component;
  sequence: number;
  timestamp: string;
}

/** The latest revision of each event with one UID. A master is an event without RECURRENCE-ID. */
interface EventGroup {
  mastersByStart: Map<string, Revision>;
  overridesByRecurrenceId: Map<string, Revision>;
}

/** Relates the events of a file that share a UID: revisions, a series and its overrides. */
export class EventGroups {
  private readonly groupsByUid = new Map<string | null, EventGroup>();
  private readonly seriesByUid = new Map<string | null, Series | null>();

  add(event: Component): void {
    const uid = readUid(event);
    if (uid === null) return;
    const group = this.getGroup(uid);
    const recurrenceId = readText(event, 'RECURRENCE-ID');
    if (recurrenceId) keepLatestRevision(group.overridesByRecurrenceId, recurrenceId, event);
    else keepLatestRevision(group.mastersByStart, readText(event, 'DTSTART'), event);
    this.groupsByUid.set(uid, group);
  }

  isSuperseded(uid: string | null, event: Component): boolean {
    if (uid === null) return false;
    return !this.listMasters(uid).includes(event) && !this.listOverrides(uid).includes(event);
  }

  /** Cached, since each override of a series needs its dates and details. */
  findSeries(uid: string | null, resolveZone: TimeZoneResolver): Series | null {
    if (!this.seriesByUid.has(uid)) {
      const [master] = this.listMasters(uid);
      this.seriesByUid.set(uid, master ? readSeries(master, resolveZone) : null);
    }
    return this.seriesByUid.get(uid) ?? null;
  }

  /**
   * Returns the masters with the highest SEQUENCE. Moving an event increments its SEQUENCE, so
   * several results are separate bookings from a feed that reuses the UID.
   */
  listMasters(uid: string | null): Component[] {
    const revisions = [...this.getGroup(uid).mastersByStart.values()];
    const maxSequence = Math.max(...revisions.map(({ sequence }) => sequence));
    return revisions.filter(({ sequence }) => sequence === maxSequence).map(({ event }) => event);
  }

  listOverrides(uid: string | null): Component[] {
    return [...this.getGroup(uid).overridesByRecurrenceId.values()].map(({ event }) => event);
  }

  private getGroup(uid: string | null): EventGroup {
    return (
      this.groupsByUid.get(uid) ?? { mastersByStart: new Map(), overridesByRecurrenceId: new Map() }
    );
  }
}

function readSeries(master: Component, resolveZone: TimeZoneResolver): Series | null {
  const datedEvent = readEventDates(master, resolveZone);
  return datedEvent && { ...datedEvent, details: readEventDetails(master) };
}

/** SEQUENCE orders revisions, and DTSTAMP breaks a tie (RFC 5546, 2.1.5). */
function keepLatestRevision(revisions: Map<string, Revision>, key: string, event: Component): void {
  const sequence = Number(readText(event, 'SEQUENCE')) || 0;
  const timestamp = readText(event, 'DTSTAMP');
  const latest = revisions.get(key);
  const isLatest =
    !latest ||
    sequence > latest.sequence ||
    (sequence === latest.sequence && timestamp > latest.timestamp);
  if (isLatest) revisions.set(key, { event, sequence, timestamp });
}
