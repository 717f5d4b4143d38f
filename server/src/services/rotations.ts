import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { AppContext } from '../context.js';
import { runInTransaction, type Database } from '../db/database.js';
import { ApiError } from '../lib/apiError.js';
import { addWeeksToDate, planRotation } from '../lib/rotation.js';
import { toStayReference } from '../lib/stayReference.js';
import type {
  CommitRotationRequest,
  PreviewRotationRequest,
  RotationWeek,
} from '../schemas/rotations.js';
import type { Stay } from '../schemas/stays.js';
import type { PropertyAccess } from './authorization.js';
import { listMembers } from './memberQueries.js';
import { notifyStayChange } from './notifications.js';
import { listStays } from './stayQueries.js';
import { assertStayCapacity, isBeyondBookingWindow, isInPast } from './stayRules.js';
import { insertStay } from './stays.js';

export function previewRotation(
  { db }: AppContext,
  access: PropertyAccess,
  { startDate, weekCount, userIds }: PreviewRotationRequest,
): RotationWeek[] {
  const { propertyId } = access;
  assertMembers(db, propertyId, userIds);
  const range = { startDate, endDate: addWeeksToDate(startDate, weekCount) };
  const weeks = planRotation({
    startDate,
    weekCount,
    userIds,
    stays: listStays(db, propertyId, range).map(toStayReference),
    isOutsideWindow: (week) =>
      isInPast(access, week.startDate) ||
      isBeyondBookingWindow(access, { ...week, kind: 'booked' }),
  });
  assertStayCapacity(db, propertyId, weeks.filter(({ userId }) => userId !== null).length);
  return weeks;
}

export function commitRotation(
  context: AppContext,
  access: PropertyAccess,
  request: CommitRotationRequest,
): RotationWeek[] {
  const stays = runInTransaction(context.db, () => {
    const weeks = previewRotation(context, access, request);
    if (!isDeepStrictEqual(weeks, request.expectedWeeks)) {
      throw new ApiError('rotation_changed', 'weeks differ from expectedWeeks', { weeks });
    }
    return insertWeeks(context, access, weeks);
  });
  notifyStayChange(context, { actorId: access.userId, action: 'created', stays });
  return request.expectedWeeks;
}

function assertMembers(db: Database, propertyId: string, userIds: string[]): void {
  const memberIds = new Set(listMembers(db, propertyId).map((member) => member.userId));
  const userId = userIds.find((id) => !memberIds.has(id));
  if (userId) {
    const message = `userId (${userId}) is not a member of the property`;
    throw new ApiError('rotation_non_member', message, { userId });
  }
}

function insertWeeks(context: AppContext, access: PropertyAccess, weeks: RotationWeek[]): Stay[] {
  const members = listMembers(context.db, access.propertyId);
  return weeks
    .filter(({ userId }) => userId !== null)
    .map(({ userId, startDate, endDate }) =>
      insertStay(context, access, randomUUID(), {
        kind: 'booked',
        startDate,
        endDate,
        guestEmail: members.find((member) => member.userId === userId)?.email,
      }),
    );
}
