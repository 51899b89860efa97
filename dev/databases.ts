import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { connect } from '../apps/server/src/platform/database/connect';
import { SetupError } from '../apps/server/src/platform/setup-error';
import { environment } from '../apps/server/src/settings';

export const DATABASE_URL =
  environment().DATABASE_URL ?? 'postgres://localhost/institute_course_class';

function parsed(databaseUrl: string): URL {
  const url = URL.parse(databaseUrl);
  if (url?.protocol.startsWith('postgres') && url.pathname.length > 1) return url;
  throw new SetupError(
    'Set DATABASE_URL to an address like postgres://role:password@localhost/database.',
  );
}

const nameIn = (databaseUrl: string) =>
  pg.escapeIdentifier(decodeURIComponent(parsed(databaseUrl).pathname.slice(1)));

/** The address of another database on the same server. */
const beside = (databaseUrl: string, name: string) =>
  Object.assign(parsed(databaseUrl), { pathname: `/${name}` }).href;

async function run(databaseUrl: string, statement: string) {
  const { pool } = connect(parsed(databaseUrl).href, () => undefined);
  await pool.query(statement).finally(() => pool.end());
}

const createDatabase = (databaseUrl: string, templateUrl?: string) =>
  run(
    beside(databaseUrl, 'postgres'),
    `create database ${nameIn(databaseUrl)} ` +
      // The C locale goes with UTF-8 whatever locale the server was set up with.
      (templateUrl
        ? `template ${nameIn(templateUrl)}`
        : `template template0 encoding 'UTF8' locale 'C'`),
  );

export async function createDatabaseIfMissing(databaseUrl: string) {
  try {
    await run(databaseUrl, 'select');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== '3D000') throw error;
    await createDatabase(databaseUrl);
  }
}

/** An empty database, or a copy of another, for a test or a tool to use and drop. */
export async function scratchDatabase(templateUrl?: string) {
  const url = beside(DATABASE_URL, `icc_scratch_${randomUUID().replaceAll('-', '')}`);
  await createDatabase(url, templateUrl);
  return { url, drop: () => run(beside(url, 'postgres'), `drop database ${nameIn(url)}`) };
}
