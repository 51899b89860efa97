import { sql, type Expression } from 'kysely';
import type { Operand } from '../../platform/database/prepare';
import { pageOf } from '../../platform/paging';

export const PAGE_SIZE = 20;

/** To the microsecond, which a JavaScript date would lose. */
export const placeOf = (time: Expression<Date>, id: Expression<string>) =>
  sql<string>`(extract(epoch from ${time}) * 1000000)::bigint || '_' || ${id}`;

/** The time and id in a place, to compare with a row's own. */
export const rowAt = (place: Operand) => sql`(
  timestamptz 'epoch' + split_part(${place}, '_', 1)::bigint * interval '1 microsecond',
  split_part(${place}, '_', 2)::uuid
)`;

export const toPage = <Row extends { place: string }>(rows: Row[]) =>
  pageOf(rows, PAGE_SIZE, 'place');
