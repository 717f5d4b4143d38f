import type { StayReference } from '../schemas/stays.js';

/** Keeps only the fields by which a preview refers to another stay. */
export function toStayReference(stay: StayReference): StayReference {
  const { id, title, guestName, kind, startDate, endDate } = stay;
  return { id, title, guestName, kind, startDate, endDate };
}
