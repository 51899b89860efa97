import { sql } from 'kysely';
import { anyOf } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { isUnreferenced, unionOf } from '../../platform/database/foreign-keys';
import { cancelJobsAbout } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { discardUnusedFile } from '../media/stored-files';
import { belongingsOf, filesOf } from './belongings';

const usersOf = (tx: Database, accountId: string) =>
  tx.selectFrom('user').where('authSubject', '=', accountId).selectAll().execute();

type User = Awaited<ReturnType<typeof usersOf>>[number];

async function deleteRowsAndFiles(tx: Database, userIds: string[], accountId: string | null) {
  // The locks keep an upload or a conversion in flight from adding a file that is not counted here.
  await tx.selectFrom('user').where('id', '=', anyOf(userIds)).forUpdate().execute();
  const files = await filesOf(tx, userIds).forUpdate().execute();
  const { keys, tables } = await belongingsOf(tx, userIds, accountId);
  const rowIds = unionOf(
    [...tables.values()].map((rows) => sql`select to_jsonb(own) ->> 'id' from (${rows}) as own`),
  );
  await cancelJobsAbout(tx, sql`(${rowIds})`);

  await tx.deleteFrom('user').where('id', '=', anyOf(userIds)).execute();
  await tx.deleteFrom('account').where('id', '=', accountId).execute();

  // A teacher's voice note goes only if it was sent to nobody else.
  const unheard = await tx
    .deleteFrom('media')
    .where('id', '=', anyOf(files.map(({ id }) => id)))
    .where(isUnreferenced('media', keys))
    .returning('fileKey')
    .execute();
  const recordings = files.filter(({ purpose }) => purpose === 'recording');
  const fileKeys = [...recordings, ...unheard].map(({ fileKey }) => fileKey);
  await discardUnusedFile.enqueue(tx, fileKeys, { priority: 1 });
}

const teachersOf = (tx: Database, studentIds: string[]) =>
  tx
    .selectFrom('membership')
    .innerJoin('classTeacher', 'classTeacher.classId', 'membership.classId')
    .where('userId', '=', anyOf(studentIds))
    .select('teacherId as id')
    .distinct()
    .execute();

/**
 * Deletes those of an account's users that `choose` returns, with all that is theirs. The account
 * goes with its last user. `choose` runs in the same transaction, and may refuse.
 */
export async function eraseUsers(
  { db, bus, rateLimits }: Services,
  accountId: string,
  choose: (users: User[], tx: Database) => Promise<User[]>,
): Promise<User[]> {
  const erased = await db.transaction().execute(async (tx) => {
    const account = await tx
      .selectFrom('account')
      .where('id', '=', accountId)
      .select('email')
      .forUpdate()
      .executeTakeFirst();
    const users = await usersOf(tx, accountId);
    const leaving = await choose(users, tx);
    const userIds = leaving.map(({ id }) => id);
    const staying = users.filter(({ id }) => !userIds.includes(id));
    const closed = staying.length === 0 ? account : undefined;
    const witnesses = [...users, ...(await teachersOf(tx, userIds))];

    const sessions = await tx
      .deleteFrom('session')
      .where('accountId', '=', accountId)
      .where(sql<boolean>`role <> all(${staying.map(({ role }) => role)}::role[])`)
      .returning('id')
      .execute();
    await deleteRowsAndFiles(tx, userIds, closed ? accountId : null);
    return {
      leaving,
      userIds,
      sessions,
      witnesses,
      names: closed ? [accountId, closed.email] : [],
    };
  });

  for (const { id } of erased.sessions) bus.send({ type: 'sessionEnded', sessionId: id });
  const witnessIds = erased.witnesses.map(({ id }) => id);
  bus.announce(witnessIds, { topic: 'profile' });
  bus.announce(witnessIds, { topic: 'classes' });
  await rateLimits.forget([...erased.userIds, ...erased.names]);
  return erased.leaving;
}
