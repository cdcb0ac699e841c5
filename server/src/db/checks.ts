import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** A check constraint cannot have parameters, so the enum's values are written as literals. */
function toArrayLiteral(values: readonly string[]): SQL {
  return sql.raw(`'{${values.join(',')}}'`);
}

export function isOneOf(column: PgColumn, values: readonly string[]): SQL {
  return sql`${column} = any (${toArrayLiteral(values)})`;
}

export function isSubsetOf(column: PgColumn, values: readonly string[]): SQL {
  return sql`${column} <@ ${toArrayLiteral(values)}`;
}

/** True for a text array with at least `minLength` elements, none of them null or empty. */
export function isTextList(column: PgColumn, minLength: number): SQL {
  return sql`cardinality(${column}) >= ${sql.raw(String(minLength))} and array_position(${column}, null) is null and '' <> all (${column})`;
}

/** The database form of `IdSchema`. */
export function isId(column: PgColumn): SQL {
  return sql`${column} ~ '^[A-Za-z0-9_:.-]{1,128}$'`;
}
