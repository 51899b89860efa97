import { refusal } from '@icc/api';
import { isDuplicate } from '../../platform/database/connect';
import { forAnyone, found } from '../../platform/routes';
import { announceStaff } from '../staff/announce';
import { invitationBehind } from './invitations';
import { checkPassword, ensureUncommon } from './passwords';
import { createAccount } from './profiles';
import { openSession } from './sessions';

export const invitation = forAnyone.accounts.invitation.handler(async ({ context, input }) => {
  const { email, instituteName, accountId } = await invitationBehind(context, input.token);
  return { email, instituteName, hasAccount: accountId !== null };
});

export const acceptInvitation = forAnyone.accounts.acceptInvitation.handler(
  async ({ context, input: { token, password, delivery, ...profile } }) => {
    const { id, email, instituteId, asOwner, accountId } = await invitationBehind(context, token);
    if (accountId) await checkPassword(context, email, password);
    else ensureUncommon(password, email);

    const { authSubject } = await context.db
      .transaction()
      .execute(async (tx) => {
        found(
          await tx.deleteFrom('invitation').where('id', '=', id).returning('id').executeTakeFirst(),
        );
        return tx
          .insertInto('user')
          .values({
            ...profile,
            authSubject: accountId ?? (await createAccount(tx, email, password)),
            role: 'teacher',
            instituteId,
            isOwner: asOwner,
          })
          .returning('authSubject')
          .executeTakeFirstOrThrow();
      })
      .catch((error: unknown) => {
        throw isDuplicate(error) ? refusal('ALREADY_A_TEACHER') : error;
      });
    await announceStaff(context, instituteId);
    return openSession(context, { app: 'console', delivery }, authSubject);
  },
);
