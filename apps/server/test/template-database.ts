import { runMigrations } from 'graphile-worker';
import { scratchDatabase } from '../../../dev/databases';
import { connect } from '../src/platform/database/connect';
import { migrate } from '../src/platform/database/migrate';

/** Migrates once. Each test file then copies this database, which is far quicker. */
export default async function setup(project) {
  const template = await scratchDatabase();
  const { db, pool } = connect(template.url, console.error);
  await migrate(db);
  await runMigrations({ pgPool: pool });
  await db.destroy();

  project.provide('templateUrl', template.url);
  return template.drop;
}
