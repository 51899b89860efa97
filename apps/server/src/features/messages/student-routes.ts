import type { Inputs } from '@icc/api';
import { joinedClasses } from '../../platform/access';
import type { Database } from '../../platform/database/connect';
import { prepare } from '../../platform/database/prepare';
import { forStudent, found } from '../../platform/routes';
import { joinedClassJson } from '../classes/columns';
import { latestMessage, messagePage, toHistory } from './history';
import { markRead, unreadByStudent } from './unread';

const routes = forStudent.messages;

const threadsOf = prepare<{ studentId: string }>()((db, arg) =>
  joinedClasses(db, arg('studentId'))
    .orderBy('membership.joinedAt')
    .select([
      joinedClassJson.as('joined'),
      latestMessage(arg('studentId')).as('latest'),
      unreadByStudent.as('unread'),
    ]),
);

export const threads = routes.threads.handler(async ({ context: { db }, input }) => ({
  classes: (await threadsOf(db, input)).map(({ joined, ...news }) => ({ ...joined, ...news })),
}));

const pageOf = prepare<{ studentId: string; classId: string; before: string | null }>()((db, arg) =>
  joinedClasses(db, arg('studentId'))
    .where('class.id', '=', arg('classId'))
    .select(messagePage(arg('studentId'), arg('before')).as('messages')),
);

/** Null unless the student is in the class. */
export async function ownHistory(db: Database, input: Inputs['messages']['thread']) {
  const [row] = await pageOf(db, { ...input, before: input.before ?? null });
  return row ? toHistory(row.messages) : null;
}

export const thread = routes.thread.handler(async ({ context: { db }, input }) =>
  found(await ownHistory(db, input)),
);

export const readThread = routes.readThread.handler(async ({ context: { db, bus }, input }) => {
  const joined = joinedClasses(db, input.studentId).where('class.id', '=', input.classId);
  found(await joined.select('class.id').executeTakeFirst());
  if (await markRead(db, 'readByStudent', input)) {
    bus.announce([input.studentId], { topic: 'messages' });
  }
  return {};
});
