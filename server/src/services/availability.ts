import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { runInTransaction } from '../db/database.js';
import { stays } from '../db/schema/stays.js';
import { subtractRange, type DateRange } from '../lib/dateRange.js';
import type { MarkAvailableResult, Stay } from '../schemas/stays.js';
import type { PropertyAccess } from './authorization.js';
import { notifyStayChange } from './notifications.js';
import { findStay, insertStayRow, listStays } from './stayQueries.js';
import { assertDateOrder, assertStayCapacity } from './stayRules.js';

/** Removes the nights of `range` from every block. Bookings are returned unchanged. */
export function markAvailable(
  context: AppContext,
  access: PropertyAccess,
  range: DateRange,
): MarkAvailableResult {
  assertDateOrder(range);
  const { firstBlock, bookedStays } = runInTransaction(context.db, () => {
    const staysInRange = listStays(context.db, access.propertyId, range);
    const blocks = staysInRange.filter(({ kind }) => kind === 'blocked');
    for (const block of blocks) removeNightsFromBlock(context, block, range);
    return {
      firstBlock: blocks[0],
      bookedStays: staysInRange.filter(({ kind }) => kind === 'booked'),
    };
  });

  if (firstBlock) {
    const remainingBlock = findStay(context.db, firstBlock.id);
    notifyStayChange(context, {
      actorId: access.userId,
      action: remainingBlock ? 'changed' : 'removed',
      stays: [remainingBlock ?? firstBlock],
    });
  }
  return { bookedStays };
}

function removeNightsFromBlock({ db, clock }: AppContext, block: Stay, range: DateRange): void {
  const [firstPart, secondPart] = subtractRange(block, range);
  if (!firstPart) {
    db.delete(stays).where(eq(stays.id, block.id)).run();
    return;
  }

  // The first part keeps id and importUid, so subscribers see an update and a re-import skips it.
  const updatedAt = clock.now();
  db.update(stays)
    .set({ ...firstPart, version: block.version + 1, updatedAt })
    .where(eq(stays.id, block.id))
    .run();
  if (secondPart) {
    assertStayCapacity(db, block.propertyId, 1);
    insertStayRow(db, { ...block, ...secondPart, id: randomUUID(), importUid: null, updatedAt });
  }
}
