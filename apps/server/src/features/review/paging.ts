import { sql, type Expression } from 'kysely';
import type { Operand } from '../../platform/database/prepare';

export const PAGE_SIZE = 20;

/** To the microsecond, which a JavaScript date would lose. */
export const placeOf = (time: Expression<Date>, id: Expression<string>) =>
  sql<string>`(extract(epoch from ${time}) * 1000000)::bigint || '_' || ${id}`;

/** The time and id in a place, to compare with a row's own. */
export const rowAt = (place: Operand) => sql`(
  timestamptz 'epoch' + split_part(${place}, '_', 1)::bigint * interval '1 microsecond',
  split_part(${place}, '_', 2)::uuid
)`;

/** Takes one row more than a page, which shows that there is another. */
export const toPage = <Row extends { place: string }>(rows: Row[]) => ({
  rows: rows.slice(0, PAGE_SIZE),
  next: rows.length > PAGE_SIZE ? (rows[PAGE_SIZE - 1]?.place ?? null) : null,
});
