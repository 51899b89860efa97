import { sql } from 'kysely';
import { anyOf } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { cascadeFrom, foreignKeys } from '../../platform/database/foreign-keys';

/** Every row that is these users' own, and their account's too if it is named. */
export async function belongingsOf(db: Database, userIds: string[], accountId: string | null) {
  const keys = await foreignKeys(db);
  const tables = cascadeFrom(
    {
      account: sql`select * from account where id = ${accountId}`,
      user: sql`select * from "user" where id = ${anyOf(userIds)}`,
    },
    keys,
  );
  return { keys, tables };
}

export type Belongings = Awaited<ReturnType<typeof belongingsOf>>;

/** Their recordings, and the voice notes that teachers sent them in person. */
export const filesOf = (db: Database, userIds: string[]) =>
  db
    .selectFrom('media')
    .where(
      'id',
      'in',
      db
        .selectFrom('voiceNoteRecipient')
        .where('studentId', '=', anyOf(userIds))
        .select('mediaId as id')
        .union(db.selectFrom('media').where('studentId', '=', anyOf(userIds)).select('id')),
    )
    .orderBy('createdAt')
    .select(['id', 'purpose', 'fileKey', 'type', 'createdAt']);
