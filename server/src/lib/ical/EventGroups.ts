import { readText, type Component } from './contentLines.js';
import { readUid } from './eventDetails.js';

/** The latest revision of each event with one UID, by RECURRENCE-ID; the master's is empty. */
type RevisionsByRecurrenceId = Map<string, { event: Component; sequence: number }>;

/** Relates the events of a file that share a UID: revisions, a series and its overrides. */
export class EventGroups {
  private readonly groups = new Map<string, RevisionsByRecurrenceId>();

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

  findMaster(uid: string | null): Component | undefined {
    return this.getGroup(uid).get('')?.event;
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
