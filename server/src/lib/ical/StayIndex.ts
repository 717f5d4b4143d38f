import type { StayReference } from '../../schemas/stays.js';
import { areRangesOverlapping, type DateRange } from '../dateRange.js';
import { getFeedUid } from './serializeFeed.js';

export type IndexedStay = StayReference & { importUid: string | null };

/** Finds stays by UID or by date. The stays must not overlap each other. */
export class StayIndex {
  private readonly sortedStays: IndexedStay[] = [];
  private readonly staysByUid = new Map<string, IndexedStay>();

  add(stay: IndexedStay): void {
    this.sortedStays.splice(this.findFirstIndexEndingAfter(stay.startDate), 0, stay);
    if (stay.id !== null) this.staysByUid.set(getFeedUid(stay.id), stay);
    if (stay.importUid !== null) this.staysByUid.set(stay.importUid, stay);
  }

  findByUid(uid: string | null): IndexedStay | undefined {
    return uid === null ? undefined : this.staysByUid.get(uid);
  }

  findFirstOverlapping(range: DateRange): IndexedStay | undefined {
    const stay = this.sortedStays[this.findFirstIndexEndingAfter(range.startDate)];
    return stay && areRangesOverlapping(stay, range) ? stay : undefined;
  }

  private findFirstIndexEndingAfter(date: string): number {
    let low = 0;
    let high = this.sortedStays.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      const stay = this.sortedStays[middle];
      if (stay && stay.endDate <= date) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
