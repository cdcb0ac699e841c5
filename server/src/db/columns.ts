import { type PgTimestampBuilderInitial, timestamp } from 'drizzle-orm/pg-core';

/** A `timestamptz` with the millisecond precision of a JavaScript `Date`. */
export function createInstantColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}
