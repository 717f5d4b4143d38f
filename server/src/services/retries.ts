import type { AppContext } from '../context.js';
import { ApiError } from '../lib/apiError.js';
import { findPropertyAccess } from './authorization.js';

/**
 * For a create request whose id is in use. Throws id_conflict, which reveals nothing about
 * `savedRecord`, unless its creator, still a member, sends the same fields again.
 */
export function assertRetriedRequest<T extends { id: string }>(
  context: AppContext,
  propertyId: string,
  savedRecord: T,
  requestFields: Partial<T> & { createdBy: string },
): void {
  const isSameRequest = hasFieldValues(savedRecord, requestFields);
  if (!isSameRequest || !findPropertyAccess(context, requestFields.createdBy, propertyId)) {
    throw new ApiError('id_conflict', `id (${savedRecord.id}) is already in use`);
  }
}

function hasFieldValues<T>(record: T, expectedFields: Partial<T>): boolean {
  const keys = Object.keys(expectedFields) as (keyof T)[];
  return keys.every((key) => record[key] === expectedFields[key]);
}
