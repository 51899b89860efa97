import { refusal } from '@icc/api';
import { LIMITS } from '@icc/domain';
import { ownStudent, type Caller } from '../../platform/caller';
import { anyOf } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { ensureRoom, forAccount } from '../../platform/routes';
import type { Services } from '../../platform/services';
import { eraseUsers } from '../accounts/erase';
import { confirmPassword } from '../accounts/passwords';
import { describeAccount } from '../accounts/profiles';
import { dataPath } from './download';

const routes = forAccount.family;

async function changedAccount({ db, bus }: Services, caller: Caller) {
  bus.announce(caller.userIds, { topic: 'profile' });
  return { account: await describeAccount(db, caller) };
}

const storePin = (db: Database, userIds: string[], pinHash: string | null) =>
  db.updateTable('user').set({ pinHash }).where('id', '=', anyOf(userIds)).execute();

const addChild = routes.addChild.handler(async ({ context, input: { userId: id, ...profile } }) => {
  const { accountId: authSubject, role } = context.caller;
  if (role !== 'student') throw refusal('NOT_FOUND');

  await context.db.transaction().execute(async (tx) => {
    await tx.selectFrom('account').where('id', '=', authSubject).forNoKeyUpdate().execute();
    const siblings = tx
      .selectFrom('user')
      .where((eb) => eb.and({ authSubject, role }))
      .where('id', '!=', id);
    await ensureRoom(tx, siblings, LIMITS.studentsPerAccount);
    await tx
      .insertInto('user')
      .values({ id, authSubject, role, ...profile })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .execute();
  });
  return changedAccount(context, context.caller);
});

const removeChild = routes.removeChild.handler(async ({ context, input }) => {
  const { caller } = context;
  const childId = ownStudent(caller, input.userId);
  await confirmPassword(context, caller, input.password);

  await eraseUsers(context, caller.accountId, async (users, tx) => {
    const siblingIds = users.flatMap(({ id, role }) =>
      role === 'student' && id !== childId ? id : [],
    );
    if (siblingIds.length === 0) throw refusal('INVALID_INPUT', { rule: 'lastStudent' });
    // With nobody to keep out, the app no longer offers a way to change it.
    if (siblingIds.length === 1) await storePin(tx, siblingIds, null);
    return users.filter(({ id }) => id === childId);
  });
  return changedAccount(context, caller);
});

const setPin = routes.setPin.handler(async ({ context, input }) => {
  await storePin(context.db, [ownStudent(context.caller, input.userId)], input.pinHash);
  return changedAccount(context, context.caller);
});

const resetPin = routes.resetPin.handler(async ({ context, input }) => {
  const childId = ownStudent(context.caller, input.userId);
  await confirmPassword(context, context.caller, input.password);
  await storePin(context.db, [childId], null);
  return changedAccount(context, context.caller);
});

/** It holds every sibling's work, which a PIN is there to keep from the others. */
const dataLink = routes.dataLink.handler(async ({ context, input }) => {
  await confirmPassword(context, context.caller, input.password);
  return { path: dataPath(context, context.caller) };
});

export const family = { addChild, removeChild, setPin, resetPin, dataLink };
