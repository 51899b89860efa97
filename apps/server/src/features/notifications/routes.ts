import { refusal } from '@icc/api';
import { forAccount } from '../../platform/routes';

const setPushToken = forAccount.notifications.setPushToken.handler(
  async ({ context: { db, caller, pushSender }, input: { token, platform, isOn } }) => {
    if (caller.role !== 'student') throw refusal('NOT_FOUND');
    const { sessionId } = caller;
    const isAvailable = pushSender !== undefined;
    const isWanted = isOn && isAvailable;

    await db.transaction().execute(async (tx) => {
      // Deleted rather than moved, which takes the last account's waiting pushes with it.
      await tx
        .deleteFrom('pushToken')
        .where((eb) => eb.or({ token, sessionId }))
        .$if(isWanted, (rows) => rows.where((eb) => eb.not(eb.and({ token, sessionId }))))
        .execute();
      if (!isWanted) return;
      await tx
        .insertInto('pushToken')
        .values({ token, sessionId, platform })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    });
    return { isAvailable };
  },
);

export const notifications = { setPushToken };
