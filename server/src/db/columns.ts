import { integer, type SQLiteTimestampBuilderInitial } from 'drizzle-orm/sqlite-core';

/** An instant, stored as milliseconds since the Unix epoch and read as a Date. */
export function timestamp(): SQLiteTimestampBuilderInitial<''> {
  return integer({ mode: 'timestamp_ms' });
}
