import type { Account } from '@icc/api';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Caller } from '../../platform/caller';
import type { Database } from '../../platform/database/connect';
import { hashPassword } from './passwords';

export const describeAccount = (
  db: Database,
  { accountId, role }: Pick<Caller, 'accountId' | 'role'>,
): Promise<Account> =>
  db
    .selectFrom('account')
    .where('id', '=', accountId)
    .select((eb) => [
      'id',
      'email',
      jsonArrayFrom(
        eb
          .selectFrom('user')
          .where('authSubject', '=', accountId)
          .where('role', '=', role)
          .orderBy('user.createdAt')
          .select(['user.id', 'displayName', 'language', 'pinHash']),
      ).as('users'),
    ])
    .executeTakeFirstOrThrow();

export async function accountIdOf(db: Database, email: string): Promise<string | undefined> {
  const account = await db
    .selectFrom('account')
    .where('email', '=', email)
    .select('id')
    .executeTakeFirst();
  return account?.id;
}

export async function createAccount(db: Database, email: string, password: string) {
  const { id } = await db
    .insertInto('account')
    .values({ email, passwordHash: await hashPassword(password) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** A teacher who opens the student app gets a student of the same name. */
export const ensureStudent = (db: Database, accountId: string) =>
  db.transaction().execute(async (tx) => {
    await tx.selectFrom('account').where('id', '=', accountId).forNoKeyUpdate().execute();
    const { role, ...profile } = await tx
      .selectFrom('user')
      .where('authSubject', '=', accountId)
      .orderBy((eb) => eb('role', '=', 'student'), 'desc')
      .select(['role', 'displayName', 'language'])
      .executeTakeFirstOrThrow();
    if (role === 'student') return;
    await tx
      .insertInto('user')
      .values({ authSubject: accountId, role: 'student', ...profile })
      .execute();
  });
