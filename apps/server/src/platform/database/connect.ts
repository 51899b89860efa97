import { userInfo } from 'node:os';
import { oncePer } from '@icc/domain';
import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { statementName } from './prepare';
import type { DB } from './tables';

export type Database = Kysely<DB>;

// As psql does. pg would take $USER, which may be unset.
pg.defaults.user ??= userInfo().username;
// Counts are bigint in PostgreSQL, and none of ours outgrows a number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** Gives prepared statements their names, which Kysely's driver has no way to pass. */
function namingStatements(client: pg.PoolClient): PostgresPoolClient;
function namingStatements(client: pg.PoolClient): object {
  return {
    query: (text: string, values: unknown[]) =>
      client.query({ text, values, name: statementName(text) }),
    release: (destroy?: boolean) => client.release(destroy),
  };
}

export function connect(databaseUrl: string, onError: (error: Error) => void) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 20_000,
    // A new connection plans each prepared statement five times over, so those that are open stay.
    idleTimeoutMillis: 0,
    keepAlive: true,
    keepAliveInitialDelayMillis: 60_000,
    // Compiling a query to machine code costs far more than any of ours takes to run. The default
    // price of a random page is a spinning disk's, at which whole tables are read for one row.
    options: '-c jit=off -c random_page_cost=1.1',
  });
  // Without listeners, a dropped connection would end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', onError));

  const wrapped = oncePer(namingStatements);
  const dialect = new PostgresDialect({
    pool: { connect: async () => wrapped(await pool.connect()), end: () => pool.end() },
  });
  return { db: new Kysely<DB>({ dialect }), pool };
}

export const isDuplicate = (error: unknown): boolean =>
  error instanceof pg.DatabaseError && error.code === '23505';
