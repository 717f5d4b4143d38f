import { eq } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { runInTransaction } from '../db/database.js';
import { stays } from '../db/schema/stays.js';
import type { CreateStayRequest, Stay, StayInput, UpdateStayRequest } from '../schemas/stays.js';
import type { PropertyAccess } from './authorization.js';
import { notifyStayChange } from './notifications.js';
import { assertRetriedRequest } from './retries.js';
import { resolveGuestUserId } from './stayGuests.js';
import { findStay, getStay, insertStayRow } from './stayQueries.js';
import {
  assertCurrentVersion,
  assertNoOverlap,
  assertNotInPast,
  assertStayCapacity,
  assertStayLength,
  assertWithinBookingWindow,
} from './stayRules.js';

/** Returns the stay that an earlier, identical request saved, or undefined if the id is unused. */
export function findRetriedStay(
  context: AppContext,
  userId: string,
  request: CreateStayRequest,
): Stay | undefined {
  const { id, propertyId } = request;
  const savedStay = findStay(context.db, id);
  if (!savedStay) return undefined;

  const fields = { ...toStayFields(request), propertyId, createdBy: userId };
  assertRetriedRequest(context, propertyId, savedStay, fields);
  return savedStay;
}

/** Applies every stay rule and saves the stay. The caller provides the transaction and notifies. */
export function insertStay(
  { db, clock }: AppContext,
  access: PropertyAccess,
  id: string,
  input: StayInput,
): Stay {
  const stay = { ...toStayFields(input), id, propertyId: access.propertyId };
  const guestUserId = resolveGuestUserId(db, stay);
  assertStayLength(stay);
  assertNotInPast(access, stay.startDate);
  assertWithinBookingWindow(access, stay);
  assertNoOverlap(db, stay);
  assertStayCapacity(db, stay.propertyId, 1);

  insertStayRow(db, {
    ...stay,
    guestUserId,
    source: 'app',
    importUid: null,
    createdBy: access.userId,
    updatedAt: clock.now(),
  });
  return getStay(db, id);
}

export function createStay(
  context: AppContext,
  access: PropertyAccess,
  request: CreateStayRequest,
): Stay {
  const stay = runInTransaction(context.db, () => insertStay(context, access, request.id, request));
  notifyStayChange(context, { actorId: access.userId, action: 'created', stays: [stay] });
  return stay;
}

export function updateStay(
  context: AppContext,
  access: PropertyAccess,
  id: string,
  request: UpdateStayRequest,
): Stay {
  const { db, clock } = context;
  const updatedStay = runInTransaction(db, () => {
    const currentStay = getStay(db, id);
    const fields = toStayFields(request);
    const editedStay = { ...currentStay, ...fields };
    assertCurrentVersion(currentStay, request.version);
    assertChangedDatesAllowed(access, currentStay, editedStay);
    assertNoOverlap(db, editedStay);

    // An unchanged guest is kept even if they have since left or deleted their account.
    const isSameGuest =
      fields.kind === currentStay.kind && fields.guestEmail === currentStay.guestEmail;
    const guestUserId = isSameGuest ? currentStay.guestUserId : resolveGuestUserId(db, editedStay);
    db.update(stays)
      .set({ ...fields, guestUserId, version: currentStay.version + 1, updatedAt: clock.now() })
      .where(eq(stays.id, id))
      .run();
    return getStay(db, id);
  });
  notifyStayChange(context, { actorId: access.userId, action: 'changed', stays: [updatedStay] });
  return updatedStay;
}

export function deleteStay(
  context: AppContext,
  access: PropertyAccess,
  id: string,
  version: number,
): void {
  const { db } = context;
  const deletedStay = runInTransaction(db, () => {
    const currentStay = getStay(db, id);
    assertCurrentVersion(currentStay, version);
    db.delete(stays).where(eq(stays.id, id)).run();
    return currentStay;
  });
  notifyStayChange(context, { actorId: access.userId, action: 'removed', stays: [deletedStay] });
}

/** Unchanged dates are not validated, so a stay in progress or in the past remains editable. */
function assertChangedDatesAllowed(
  access: PropertyAccess,
  currentStay: Stay,
  editedStay: Stay,
): void {
  assertStayLength(editedStay);
  if (editedStay.startDate !== currentStay.startDate) assertNotInPast(access, editedStay.startDate);

  // A block may lie beyond the booking window, where a booking may not.
  const becomesBooking = currentStay.kind === 'blocked' && editedStay.kind === 'booked';
  if (becomesBooking || editedStay.endDate !== currentStay.endDate) {
    assertWithinBookingWindow(access, editedStay);
  }
}

function toStayFields(input: StayInput): Pick<Stay, keyof StayInput> {
  const { kind, startDate, endDate, guestEmail = null, title = null, note = null } = input;
  return {
    kind,
    startDate,
    endDate,
    guestEmail: kind === 'booked' ? guestEmail : null,
    title,
    note,
  };
}
