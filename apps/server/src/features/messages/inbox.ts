import type { Message } from '@icc/api';
import { expressionBuilder, sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { taughtStudents } from '../../platform/access';
import type { Teacher } from '../../platform/caller';
import type { Database } from '../../platform/database/connect';
import type { DB } from '../../platform/database/tables';
import { forTeacher } from '../../platform/routes';
import { messageJson, PAGE, positionOf } from './history';

const routes = forTeacher.messages;
const eb = expressionBuilder<DB, 'user' | 'membership'>();

export const memberJson = jsonBuildObject({
  id: eb.ref('user.id'),
  displayName: eb.ref('user.displayName'),
  status: eb.ref('membership.status'),
});

const taughtThreads = (db: Database, teacherId: string) =>
  taughtStudents(db, teacherId).innerJoin('thread', (join) =>
    join.onRef('thread.classId', '=', 'class.id').onRef('thread.studentId', '=', 'user.id'),
  );

const inThread = sql`message."studentId" = thread."studentId" and message."classId" = thread."classId"`;

const latest = sql<Message>`(
  select ${messageJson} from message where ${inThread} and message.position = thread."lastMessage"
)`;

const unread = sql<number>`(
  select count(*) from message
  where ${inThread} and message.position > thread."readByTeacher" and message.kind = 'question'
)`;

export const inbox = routes.inbox.handler(async ({ context: { db, teacher }, input }) => {
  const { classId, before = null } = input;
  const threads = await taughtThreads(db, teacher.id)
    .$call((all) => (classId ? all.where('class.id', '=', classId) : all))
    .where('thread.lastMessage', '<>', 0)
    .where('thread.lastMessage', '<', positionOf(before))
    .orderBy('thread.lastMessage', 'desc')
    .limit(PAGE + 1)
    .select(['class.id as classId', 'class.name as className', memberJson.as('student')])
    .select([latest.as('latest'), unread.as('unread')])
    .execute();
  return { threads: threads.slice(0, PAGE), hasOlder: threads.length > PAGE };
});

export async function countUnreadThreads(db: Database, teacher: Teacher) {
  const { count } = await taughtThreads(db, teacher.id)
    .whereRef('thread.lastQuestion', '>', 'thread.readByTeacher')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
