import { sql } from 'kysely';
import { taughtClasses, taughtStudents } from '../../platform/access';
import { teachersOfClass } from '../../platform/audiences';
import type { Teacher } from '../../platform/caller';
import { forTeacher, found } from '../../platform/routes';
import type { Services } from '../../platform/services';
import { messagePage, toHistory } from './history';
import { memberJson } from './inbox';
import { announceMessage, sendMessage, type TeacherMessage } from './send';
import { markRead } from './unread';

const routes = forTeacher.messages;

type Context = Services & { teacher: Teacher };

async function taughtStudent({ db, teacher }: Context, classId: string, studentId: string) {
  const row = await taughtStudents(db, teacher.id)
    .where('class.id', '=', classId)
    .where('user.id', '=', studentId)
    .select(memberJson.as('student'))
    .executeTakeFirst();
  return found(row).student;
}

export const classThread = routes.classThread.handler(async ({ context, input }) => {
  const { classId, studentId = null, before = null } = input;
  const student = studentId ? await taughtStudent(context, classId, studentId) : null;
  const row = await taughtClasses(context.db, context.teacher.id)
    .where('class.id', '=', classId)
    .select(['class.name as className', 'course.language as courseLanguage'])
    .select(sql<boolean>`class."archivedAt" is not null`.as('isArchived'))
    .select(messagePage(studentId, before).as('messages'))
    .executeTakeFirst();
  return { ...found(row), student, ...toHistory(found(row).messages) };
});

export const readQuestions = routes.readQuestions.handler(async ({ context, input }) => {
  const { db, bus } = context;
  await taughtStudent(context, input.classId, input.studentId);
  if (await markRead(db, 'readByTeacher', input)) {
    bus.announce(await teachersOfClass(db, input.classId), { topic: 'messages' });
  }
  return {};
});

async function send(context: Context, message: TeacherMessage) {
  await context.db.transaction().execute((tx) => sendMessage(tx, context.teacher, message));
  await announceMessage(context, message);
  return {};
}

export const sendReply = routes.sendReply.handler(({ context, input }) => send(context, input));

export const sendAnnouncement = routes.sendAnnouncement.handler(({ context, input }) =>
  send(context, { ...input, studentId: null }),
);
