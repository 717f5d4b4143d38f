import type { TimeZoneResolver } from './calendarTime.js';
import { readText, type Component } from './contentLines.js';
import { readUid } from './eventDetails.js';
import { readEventDates, type DatedEvent } from './eventPeriod.js';

/** The latest revision of each event with one UID, by RECURRENCE-ID; the master's is empty. */
type RevisionsByRecurrenceId = Map<string, { event: Component; sequence: number }>;

/** Relates the events of a file that share a UID: revisions, a series and its overrides. */
export class EventGroups {
  private readonly groups = new Map<string, RevisionsByRecurrenceId>();
  private readonly seriesByUid = new Map<string | null, DatedEvent | null>();

  add(event: Component): void {
    const uid = readUid(event);
    if (uid === null) return;
    const group = this.getGroup(uid);
    const recurrenceId = readText(event, 'RECURRENCE-ID');
    const sequence = Number(readText(event, 'SEQUENCE'));
    const latest = group.get(recurrenceId);
    if (!latest || sequence > latest.sequence) group.set(recurrenceId, { event, sequence });
    this.groups.set(uid, group);
  }

  isDuplicate(uid: string | null, event: Component): boolean {
    const latest = this.getGroup(uid).get(readText(event, 'RECURRENCE-ID'));
    return latest !== undefined && latest.event !== event;
  }

  /** Cached, since each override of a series needs its dates. */
  findSeries(uid: string | null, resolveZone: TimeZoneResolver): DatedEvent | null {
    const master = this.getGroup(uid).get('');
    if (master && !this.seriesByUid.has(uid)) {
      this.seriesByUid.set(uid, readEventDates(master.event, resolveZone));
    }
    return this.seriesByUid.get(uid) ?? null;
  }

  listOverrides(uid: string | null): Component[] {
    return [...this.getGroup(uid)]
      .filter(([recurrenceId]) => recurrenceId !== '')
      .map(([, { event }]) => event);
  }

  private getGroup(uid: string | null): RevisionsByRecurrenceId {
    return this.groups.get(uid ?? '') ?? new Map<string, never>();
  }
}
