import { refusal, type Message } from '@icc/api';
import { mediaIdsIn } from '@icc/domain';
import type { Insertable } from 'kysely';
import { runningClasses, taughtStudents } from '../../platform/access';
import { studentsOfClass, teachersOfClass } from '../../platform/audiences';
import type { Teacher } from '../../platform/caller';
import type { Database } from '../../platform/database/connect';
import type { DB } from '../../platform/database/tables';
import { found } from '../../platform/routes';
import type { Services } from '../../platform/services';
import { sendVoiceNotes, type Recipient } from '../media/voice-notes';
import { notify } from '../notifications/notify';

/** False for a repeat, which changes nothing. */
export async function storeMessage(tx: Database, message: Insertable<DB['message']>) {
  const { classId, studentId, kind } = message;
  // Otherwise a message could commit behind one that was already read, and never count as unread.
  await tx.selectFrom('class').where('id', '=', classId).select('id').forNoKeyUpdate().execute();
  const stored = await tx
    .insertInto('message')
    .values(message)
    .onConflict((conflict) => conflict.doNothing())
    .returning('position')
    .executeTakeFirst();

  if (stored && studentId) {
    const { position } = stored;
    const latest = {
      lastMessage: position,
      ...(kind === 'question' && { lastQuestion: position }),
    };
    await tx
      .insertInto('thread')
      .values({ classId, studentId, ...latest })
      .onConflict((conflict) => conflict.columns(['studentId', 'classId']).doUpdateSet(latest))
      .execute();
  }
  return stored !== undefined;
}

export type TeacherMessage = Recipient & Pick<Message, 'id' | 'body' | 'voice'>;

/** A reply, or with no student an announcement. Call `announceMessage` after the commit. */
export async function sendMessage(tx: Database, teacher: Teacher, message: TeacherMessage) {
  const { id, classId, studentId, voice } = message;
  const body = message.body.trim();
  const recipient = studentId
    ? taughtStudents(tx, teacher.id)
        .where('class.id', '=', classId)
        .where('user.id', '=', studentId)
        .where('membership.endedAt', 'is', null)
        .select('class.id')
    : runningClasses(tx, teacher.id).where('class.id', '=', classId).select('class.id');
  found(await recipient.executeTakeFirst());
  if (!body && !voice) throw refusal('INVALID_INPUT', { path: 'body', rule: 'filled' });

  const kind = studentId ? 'reply' : 'announcement';
  const row = { id, kind, classId, studentId, teacherId: teacher.id, body, voice } as const;
  if (!(await storeMessage(tx, row))) return;
  await sendVoiceNotes(tx, teacher, mediaIdsIn(voice), message);
  await notify(tx, {
    kind,
    classId,
    subjectId: classId,
    studentIds: studentId ? [studentId] : undefined,
  });
}

export async function announceMessage({ db, bus }: Services, { classId, studentId }: Recipient) {
  const students = studentId ? [studentId] : await studentsOfClass(db, classId);
  bus.announce([...students, ...(await teachersOfClass(db, classId))], { topic: 'messages' });
}
