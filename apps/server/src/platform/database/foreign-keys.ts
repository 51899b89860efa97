import { sql, type RawBuilder } from 'kysely';
import type { Database } from './connect';

// Deleting and downloading an account both ask the schema what is whose, so neither can miss a table.

export type Row = Record<string, unknown>;
export type Rows = RawBuilder<Row>;

export interface ForeignKey {
  table: string;
  columns: string[];
  parent: string;
  parentColumns: string[];
  cascades: boolean;
}

/** It holds, but the schema leaves it out for speed. */
export const UNCHECKED: ForeignKey = {
  table: 'attempt',
  columns: ['exerciseRevisionId'],
  parent: 'exerciseRevision',
  parentColumns: ['id'],
  cascades: false,
};

const namesOf = (table: string, positions: string) => sql`array(
  select attname::text from unnest(${sql.ref(positions)}) with ordinality as key(attnum, place)
  join pg_attribute using (attnum) where attrelid = ${sql.ref(table)} order by place
)`;

export async function foreignKeys(db: Database): Promise<ForeignKey[]> {
  const { rows } = await sql<ForeignKey>`
    select child.relname as "table", ${namesOf('conrelid', 'conkey')} as columns,
      parent.relname as parent, ${namesOf('confrelid', 'confkey')} as "parentColumns",
      confdeltype = 'c' as cascades
    from pg_constraint
    join pg_class as child on child.oid = conrelid
    join pg_class as parent on parent.oid = confrelid
    where contype = 'f' and connamespace = current_schema()::regnamespace
    order by conrelid, conname
  `.execute(db);
  return [...rows, UNCHECKED];
}

const listOf = (columns: string[]) => sql.join(columns.map((column) => sql.id(column)));

export const unionOf = (parts: Rows[]): Rows => sql`${sql.join(parts, sql` union `)}`;

const childrenOf = (parents: Rows, key: ForeignKey): Rows => sql`
  select * from ${sql.table(key.table)}
  where (${listOf(key.columns)}) in (select ${listOf(key.parentColumns)} from (${parents}) as parent)`;

export const parentsOf = (children: Rows, key: ForeignKey): Rows => sql`
  select * from ${sql.table(key.parent)}
  where (${listOf(key.parentColumns)}) in (select ${listOf(key.columns)} from (${children}) as child)`;

/** By table, the given rows and all those that deleting them would take along. */
export function cascadeFrom(roots: Record<string, Rows>, keys: ForeignKey[]): Map<string, Rows> {
  function rowsOf(table: string, visited: string[]): Rows | undefined {
    const path = [...visited, table];
    const ways = keys
      .filter((key) => key.table === table && key.cascades && !path.includes(key.parent))
      .flatMap((key) => {
        const parents = roots[key.parent] ?? rowsOf(key.parent, path);
        return parents ? [childrenOf(parents, key)] : [];
      });
    return ways.length > 0 ? unionOf(ways) : undefined;
  }

  const reached = new Map(Object.entries(roots));
  for (const { table } of keys) {
    const rows = reached.get(table) ?? rowsOf(table, []);
    if (rows) reached.set(table, rows);
  }
  return reached;
}

/** True of a row of `table` that no other row refers to. */
export function isUnreferenced(table: string, keys: ForeignKey[]) {
  const references = keys
    .filter(({ parent }) => parent === table)
    .map(
      (key) => sql`exists (
        select from ${sql.table(key.table)} as child where (${listOf(key.columns)})
          = (${sql.join(key.parentColumns.map((column) => sql.id(table, column)))})
      )`,
    );
  return sql<boolean>`not (${sql.join(references, sql` or `)})`;
}
