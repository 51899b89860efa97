import type { Inputs } from '@icc/api';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';
import { joinedClasses, openLessons } from '../../platform/access';
import { forStudentInOneTrip, prepareWithSession } from '../../platform/one-trip';
import { found } from '../../platform/routes';
import { joinedClassJson } from '../classes/columns';
import { lessonFacts, toLessonProgress } from '../progress/lesson-progress';
import { ATTEMPT_COLUMNS, latestPractice, toAttempt } from '../work/attempts';
import { submissionColumns, triesLeft } from '../work/submissions';
import { revisionContent, withoutTestKeys } from './revisions';

const routes = forStudentInOneTrip.courses;

const courseOfClass = prepareWithSession<Inputs['courses']['lessonsByCourse']>()((db, arg) =>
  joinedClasses(db, arg('studentId'))
    .where('class.id', '=', arg('classId'))
    .select([joinedClassJson.as('class'), lessonFacts.as('lessons')]),
);

export const lessonsByCourse = routes.lessonsByCourse.handler(async ({ context, input }) => {
  const [row] = await courseOfClass(context, input);
  return { class: found(row).class, lessons: found(row).lessons.map(toLessonProgress) };
});

const lessonOfClass = prepareWithSession<Inputs['courses']['lesson']>()((db, arg) =>
  openLessons(db, arg('studentId'))
    .where('class.id', '=', arg('classId'))
    .where('lesson.id', '=', arg('lessonId'))
    .leftJoin('progress', (join) =>
      join
        .onRef('progress.lessonId', '=', 'lesson.id')
        .onRef('progress.userId', '=', 'membership.userId'),
    )
    .select((eb) => [
      joinedClassJson.as('class'),
      'lesson.id',
      'lesson.keyVersion',
      'lessonRevision.id as revisionId',
      'lessonRevision.title',
      jsonBuildObject({ tries: eb.ref('tries'), minutes: eb.ref('minutes') }).as('test'),
      sql<string[]>`to_json(coalesce("viewedBlockIds", '{}'))`.as('viewedBlockIds'),
      sql<boolean>`"completedAt" is not null`.as('isCompleted'),
      triesLeft.as('triesLeft'),
      jsonArrayFrom(
        latestPractice(db, arg('studentId'), arg('lessonId')).select(ATTEMPT_COLUMNS),
      ).as('attempts'),
      jsonObjectFrom(
        eb
          .selectFrom('submission')
          .whereRef('submission.id', '=', 'progress.submissionId')
          .select(submissionColumns),
      ).as('submission'),
    ]),
);

export const lesson = routes.lesson.handler(async ({ context, input }) => {
  const row = found((await lessonOfClass(context, input))[0]);
  const { blocks, exercises } = await revisionContent(context.db, row.revisionId, row.keyVersion);
  const isCurrent = ({ exerciseRevisionId }: { exerciseRevisionId: string }) =>
    exercises.some(({ revisionId }) => revisionId === exerciseRevisionId);

  return Object.assign({}, row, {
    blocks,
    exercises: withoutTestKeys(exercises),
    attempts: row.attempts.filter(isCurrent).map(toAttempt),
  });
});
