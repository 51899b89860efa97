import { sql, type Expression } from 'kysely';
import type { Operand } from './prepare';

export const now = sql<Date>`now()`;

/** By the database's clock, which every server process shares. */
export const fromNow = (interval: `${number} ${'minutes' | 'days'}`) =>
  sql<Date>`now() + ${interval}::interval`;

/** Unlike `in`, it takes an empty list, and its SQL is the same for any length. */
export const anyOf = (ids: Operand<readonly string[]>) => sql<string>`any(${ids}::uuid[])`;

export const isoTime = (time: Expression<Date>) =>
  sql<string>`to_char(${time} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** How many rows a subquery has. */
export const countOf = (rows: Expression<unknown>) =>
  sql<number>`(select count(*) from ${rows} as counted)`;

export const exists = (rows: Expression<unknown>) => sql<boolean>`exists ${rows}`;
