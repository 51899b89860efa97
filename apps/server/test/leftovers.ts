import { createHash } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Every row of every table, the job queue's included, and the name of every file. */
async function everything({ db, filesDir }) {
  const tables = (await db.introspection.getTables()).filter(({ isView }) => !isView);
  const selects = tables.map(
    ({ schema, name }) =>
      sql`select ${sql.lit(name)} || t::text as line from ${sql.id(schema, name)} as t`,
  );
  const { rows } = await sql.join(selects, sql` union all `).execute(db);
  return [...rows.map(({ line }) => line), ...(await readdir(filesDir, { recursive: true }))];
}

export const allIds = async (server) => new Set((await everything(server)).join().match(UUID));

/** The rows and files that hold any of these ids or addresses, as they are or hashed. */
export async function leftovers(server, names) {
  const hashes = names.map((name) => createHash('sha256').update(name).digest('base64url'));
  const sought = [...names, ...hashes];
  return (await everything(server)).filter((line) => sought.some((name) => line.includes(name)));
}
