import { refusal } from '@icc/api';
import type { CodePurpose } from '../../platform/database/tables';
import { forAnyone } from '../../platform/routes';
import type { Services } from '../../platform/services';
import { issueCode, spendCode } from './email-codes';
import { checkPassword, ensureUncommon, hashPassword, WRONG_PASSWORDS } from './passwords';
import { accountIdOf, createAccount } from './profiles';
import { endSessions, openSession } from './sessions';

const routes = forAnyone.accounts;

async function provenAccount(
  services: Services,
  email: string,
  purpose: CodePurpose,
  code: string,
) {
  await spendCode(services, { email, purpose, code });
  const accountId = await accountIdOf(services.db, email);
  if (!accountId) throw refusal('WRONG_CODE');
  return accountId;
}

export const requestCode = routes.requestCode.handler(async ({ context, input }) => {
  await issueCode(context, { ...input, email: input.email.toLowerCase() });
  return {};
});

export const signUp = routes.signUp.handler(async ({ context, input }) => {
  const { code, password, displayName, language, delivery } = input;
  const email = input.email.toLowerCase();
  // Before the code is spent, so that the same code serves for a better password.
  ensureUncommon(password, email);
  await spendCode(context, { email, purpose: 'signUp', code });

  const createStudent = () =>
    context.db.transaction().execute(async (tx) => {
      const authSubject = await createAccount(tx, email, password);
      await tx
        .insertInto('user')
        .values({ authSubject, role: 'student', displayName, language })
        .execute();
      return authSubject;
    });

  // Someone who forgot that they have an account is signed in to it, as their mail told them.
  const accountId = (await accountIdOf(context.db, email)) ?? (await createStudent());
  return openSession(context, { app: 'student', delivery }, accountId);
});

export const signIn = routes.signIn.handler(async ({ context, input }) => {
  const accountId = await checkPassword(context, input.email.toLowerCase(), input.password);
  return openSession(context, input, accountId);
});

export const signInWithCode = routes.signInWithCode.handler(async ({ context, input }) => {
  const accountId = await provenAccount(context, input.email.toLowerCase(), 'signIn', input.code);
  return openSession(context, input, accountId);
});

export const resetPassword = routes.resetPassword.handler(async ({ context, input }) => {
  const email = input.email.toLowerCase();
  ensureUncommon(input.password, email);
  const accountId = await provenAccount(context, email, 'resetPassword', input.code);

  await context.db
    .updateTable('account')
    .set({ passwordHash: await hashPassword(input.password) })
    .where('id', '=', accountId)
    .execute();
  await endSessions(context, 'accountId', accountId);
  await context.rateLimits.forgive(WRONG_PASSWORDS, email);
  return openSession(context, input, accountId);
});
