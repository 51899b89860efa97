import { Migrator, sql, type Migration } from 'kysely';
import { migrations } from '../../../migrations';
import { SetupError } from '../setup-error';
import type { Database } from './connect';

const toMigration = (script: string): Migration => ({
  up: async (db) => void (await sql.raw(script).execute(db)),
});

/** Safe when several processes start together: Kysely holds a lock while it migrates. */
export async function migrate(db: Database): Promise<void> {
  const { encoding, version } = await db
    .selectNoFrom([
      sql<string>`current_setting('server_encoding')`.as('encoding'),
      sql<number>`current_setting('server_version_num')::integer`.as('version'),
    ])
    .executeTakeFirstOrThrow();
  if (version < 150_000) throw new SetupError('Upgrade PostgreSQL to version 15 or later.');
  if (encoding !== 'UTF8') {
    throw new SetupError(
      `Arabic needs a UTF-8 database, and this one is ${encoding}: create one with "createdb -E UTF8 -T template0".`,
    );
  }

  const scripts = Object.entries(migrations).map(
    ([name, script]) => [name, toMigration(script)] as const,
  );
  const provider = { getMigrations: () => Promise.resolve(Object.fromEntries(scripts)) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error instanceof Error) throw error;
}
