import { refusal, type Inputs } from '@icc/api';
import { testScore } from '@icc/domain';
import { isDuplicate, type Database } from '../../platform/database/connect';
import { forStudent, found } from '../../platform/routes';
import type { Services } from '../../platform/services';
import { revisionContent } from '../courses/revisions';
import { markedColumns, toScoredItem } from './attempts';
import { announceWork, finishTime, intakeForLesson, type Intake } from './intake';
import { attachRecordings } from './recordings';
import { storeSitting } from './store-sitting';
import { submissionColumns } from './submissions';

type Sent = Inputs['work']['submitTest'];

/** Marks every question of the revision that the student saw, answered or not. */
async function markSitting(db: Database, { lessonRevisionId, answers }: Sent) {
  const { exercises } = await revisionContent(db, lessonRevisionId);
  const questions = exercises.filter(({ isTest }) => isTest);
  const given = new Map(answers.map((item) => [item.exerciseRevisionId, item.answer]));

  found(questions[0]);
  if (questions.filter(({ revisionId }) => given.has(revisionId)).length < answers.length) {
    throw refusal('INVALID_INPUT', { path: 'answers', rule: 'oneForEachQuestion' });
  }
  return questions.map((exercise) => ({
    points: exercise.points,
    ...markedColumns(exercise, given.get(exercise.revisionId) ?? null),
  }));
}

/** Gives nothing for a sitting that was stored before. */
async function receive(services: Services, intake: Intake, sent: Sent) {
  const attempts = await markSitting(services.db, sent);
  const [submission] = await storeSitting(services.db, {
    ...intake,
    ...testScore(attempts.map(toScoredItem)),
    id: sent.id,
    lessonRevisionId: sent.lessonRevisionId,
    finishedAt: finishTime(sent),
    attempts: JSON.stringify(attempts),
  }).catch((error: unknown) => {
    if (isDuplicate(error)) return [];
    throw error;
  });

  if (attempts.some(({ recordingId }) => recordingId))
    await attachRecordings(services, sent.studentId);
  announceWork(services, intake);
  return submission;
}

const firstResult = (db: Database, { id, studentId }: Sent) =>
  db
    .selectFrom('submission')
    .where('id', '=', id)
    .where('userId', '=', studentId)
    .select(submissionColumns)
    .executeTakeFirst();

export const submitTest = forStudent.work.submitTest.handler(async ({ context, input }) => {
  const intake = await intakeForLesson(context.db, input);
  const received = intake && (await receive(context, intake, input));
  const submission = found(received ?? (await firstResult(context.db, input)));
  return { submission: intake && !intake.afterClosing ? submission : null };
});
