import { teachersOfInstitute } from '../../platform/audiences';
import { forAnyone } from '../../platform/routes';
import { handOver } from '../staff/hand-over';
import { eraseUsers } from './erase';
import { checkPassword } from './passwords';

export const deleteAccount = forAnyone.accounts.deleteAccount.handler(
  async ({ context, input: { email, password, successorId } }) => {
    const accountId = await checkPassword(context, email.toLowerCase(), password);
    const colleagueIds: string[] = [];

    const userIds = await eraseUsers(context, accountId, async (users, tx) => {
      for (const { id, instituteId } of users) {
        if (instituteId === null) continue;
        await handOver(tx, { id, instituteId }, successorId);
        colleagueIds.push(...(await teachersOfInstitute(tx, instituteId)));
      }
      return users;
    });
    context.bus.announce(colleagueIds, { topic: 'staff' });
    return { userIds };
  },
);
