import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startWorld } from '../../../test/world';
import { cascadeFrom, foreignKeys, UNCHECKED } from './foreign-keys';

const { db } = await startWorld();

/** The first column of each index that can find every row with a given value there. */
const leadingColumns = sql`
  select relname as "table", attname as "column"
  from pg_index
  join pg_class on pg_class.oid = indrelid
  join pg_attribute on (attrelid, attnum) = (indrelid, indkey[0])
  where indpred is null or pg_get_expr(indpred, indrelid) = format('(%I IS NOT NULL)', attname)`;

test('deleting an account, a file or a register reads no table from end to end', async () => {
  const keys = (await foreignKeys(db)).filter((key) => key !== UNCHECKED);
  const deleted = cascadeFrom({ account: sql``, media: sql``, liveSession: sql`` }, keys);
  const { rows: indexes } = await leadingColumns.execute(db);
  const isIndexed = (key) =>
    indexes.some(({ table, column }) => table === key.table && key.columns.includes(column));

  expect(deleted.has('attempt')).toBe(true);
  expect(keys.filter((key) => deleted.has(key.parent) && !isIndexed(key))).toEqual([]);
});
