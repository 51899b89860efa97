import type { Database } from '../../platform/database/connect';
import { cancelJobsAbout } from '../../platform/jobs';
import { forAnyone } from '../../platform/routes';
import { announceStaff } from '../staff/announce';
import { handOver } from '../staff/hand-over';
import { eraseUsers } from './erase';
import { checkPassword } from './passwords';

/** Codes and invitations name an address, and may be older than its account. */
async function forgetAddress(tx: Database, email: string) {
  for (const table of ['emailCode', 'invitation'] as const) {
    await cancelJobsAbout(tx, tx.selectFrom(table).where('email', '=', email).select('id'));
    await tx.deleteFrom(table).where('email', '=', email).execute();
  }
}

export const deleteAccount = forAnyone.accounts.deleteAccount.handler(
  async ({ context, input }) => {
    const email = input.email.toLowerCase();
    const accountId = await checkPassword(context, email, input.password);
    const erased = await eraseUsers(context, accountId, async (users, tx) => {
      for (const { id, instituteId } of users) {
        if (instituteId) await handOver(tx, { id, instituteId }, input.successorId);
      }
      await forgetAddress(tx, email);
      return users;
    });

    for (const { instituteId } of erased)
      if (instituteId) await announceStaff(context, instituteId);
    return { accountId, userIds: erased.map(({ id }) => id) };
  },
);
