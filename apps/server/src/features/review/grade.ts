import { refusal, type Inputs, type Marking } from '@icc/api';
import { mediaIdsIn } from '@icc/domain';
import { sql } from 'kysely';
import type { Teacher } from '../../platform/caller';
import { now } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import type { AttemptStatus } from '../../platform/database/tables';
import { forTeacher } from '../../platform/routes';
import type { Services } from '../../platform/services';
import { followMark } from '../hifz/follow-mark';
import { sendVoiceNotes } from '../media/voice-notes';
import { notify } from '../notifications/notify';
import { announceWorkInClass } from '../work/announce';
import { hasItsRecordings } from '../work/recordings';
import { ensureMarking } from './ensure-marking';
import { rescore } from './rescore';
import { itemToReview, lockTaughtAttempt, type LockedAttempt } from './review-item';

type Grading = Inputs['review']['gradeAttempt'];
type Mark = Pick<Marking, 'grade' | 'isHandedBack'>;

const statusWithoutFeedback = sql<AttemptStatus>`(case
  when earned is not null then 'autoMarked'
  when ${hasItsRecordings} then 'awaitingReview'
  else 'draft'
end)::attempt_status`;

async function setMark(trx: Database, attempt: LockedAttempt, mark: Mark | undefined) {
  const status = mark && (mark.isHandedBack ? 'handedBack' : 'graded');
  await trx
    .updateTable('attempt')
    .set({ grade: mark?.grade ?? null, status: status ?? statusWithoutFeedback })
    .where('id', '=', attempt.id)
    .execute();
  await rescore(trx, [attempt]);
}

const withdrawStanding = (trx: Database, { id, take }: LockedAttempt) =>
  trx
    .updateTable('feedback')
    .set({ withdrawnAt: now })
    .where('attemptId', '=', id)
    .where('take', '=', take)
    .where('withdrawnAt', 'is', null)
    .returning('id')
    .executeTakeFirst();

const storedFeedback = (trx: Database, id: string) =>
  trx
    .selectFrom('feedback')
    .where('id', '=', id)
    .select(['attemptId', 'take', 'replacesId', 'withdrawnAt'])
    .executeTakeFirst();

async function grade(trx: Database, teacher: Teacher, attempt: LockedAttempt, grading: Grading) {
  const { id, attemptId, take, basedOn, marking } = grading;
  const repeated = await storedFeedback(trx, id);
  if (repeated?.attemptId === attemptId) return;
  if (repeated) throw refusal('NOT_FOUND');

  const replaced = await withdrawStanding(trx, attempt);
  if (take !== attempt.take || basedOn !== (replaced?.id ?? null)) throw refusal('STALE_VERSION');
  await ensureMarking(trx, attempt, marking);
  await sendVoiceNotes(trx, teacher, mediaIdsIn(marking), { ...attempt, markId: id });

  const { studentId, presentClassId: classId, source, receivedAt } = attempt;
  const people = { studentId, teacherId: teacher.id };
  const pins = JSON.stringify(marking.pins);
  await trx
    .insertInto('feedback')
    .values({ ...marking, ...people, id, attemptId, take, pins, replacesId: basedOn })
    .execute();
  await setMark(trx, attempt, marking);
  const about = { subjectId: source.id, studentIds: [studentId], receivedAt };
  if (classId) await notify(trx, { kind: 'graded', classId, ...about });
}

async function undo(trx: Database, attempt: LockedAttempt, id: string) {
  const feedback = await storedFeedback(trx, id);
  // It never arrived, or is undone or replaced already.
  if (feedback?.attemptId !== attempt.id || feedback.withdrawnAt) return;
  if (feedback.take !== attempt.take) throw refusal('STALE_VERSION');

  await withdrawStanding(trx, attempt);
  const restored = await trx
    .updateTable('feedback')
    .set({ withdrawnAt: null })
    .where('id', '=', feedback.replacesId)
    .returning(['grade', 'isHandedBack'])
    .executeTakeFirst();
  await setMark(trx, attempt, restored);
}

async function changeMark(
  context: Services & { teacher: Teacher },
  attemptId: string,
  change: (trx: Database, attempt: LockedAttempt) => Promise<void>,
) {
  const { db, teacher } = context;
  const attempt = await db.transaction().execute(async (trx) => {
    const locked = await lockTaughtAttempt(trx, teacher, attemptId);
    await change(trx, locked);
    if (locked.hasHifz || locked.portionId) await followMark(trx, teacher, locked);
    return locked;
  });
  await announceWorkInClass(context, attempt);
  return itemToReview(db, teacher, attemptId);
}

export const gradeAttempt = forTeacher.review.gradeAttempt.handler(({ context, input }) =>
  changeMark(context, input.attemptId, (trx, attempt) =>
    grade(trx, context.teacher, attempt, input),
  ),
);

export const undoGrade = forTeacher.review.undoGrade.handler(({ context, input }) =>
  changeMark(context, input.attemptId, (trx, attempt) => undo(trx, attempt, input.id)),
);
