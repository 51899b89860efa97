import { forAccount, found } from '../../platform/routes';
import { describeAccount } from './profiles';

export const me = forAccount.accounts.me.handler(async ({ context: { db, caller } }) => ({
  account: await describeAccount(db, caller),
}));

export const updateProfile = forAccount.accounts.updateProfile.handler(
  async ({ context: { db, bus, caller }, input: { userId, ...profile } }) => {
    found(caller.userIds.find((id) => id === userId));
    await db.updateTable('user').set(profile).where('id', '=', userId).execute();
    bus.announce([userId], { topic: 'profile' });
    return { account: await describeAccount(db, caller) };
  },
);
