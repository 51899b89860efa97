import { refusal } from '@icc/api';
import { now } from '../../platform/database/columns';
import { forAnyone } from '../../platform/routes';
import { endSessions, forgetToken, heldToken, issueTokens, sessionExpiry } from './sessions';

export const refresh = forAnyone.accounts.refresh.handler(async ({ context, input }) => {
  const held = heldToken(context, input);
  if (!held) throw refusal('SESSION_ENDED');

  const session = await context.db
    .updateTable('session')
    .set({ generation: held.generation, expiresAt: sessionExpiry(input.app) })
    .where('id', '=', held.id)
    .where('generation', '<=', held.generation)
    .where('expiresAt', '>', now)
    .returning(['id', 'accountId', 'generation'])
    .executeTakeFirst();
  if (session) return issueTokens(context, input, session);

  // It has expired, or its successor has been used, which means that two parties hold it.
  await endSessions(context, 'id', held.id);
  // The family's other devices learn here that they should keep nothing of a deleted account.
  const account = context.db.selectFrom('account').where('id', '=', held.accountId).select('id');
  throw refusal('SESSION_ENDED', { isDeleted: !(await account.executeTakeFirst()) });
});

export const signOut = forAnyone.accounts.signOut.handler(async ({ context, input }) => {
  const held = heldToken(context, input);
  if (held) await endSessions(context, 'id', held.id);
  forgetToken(context, input);
  return {};
});
