import type { Inputs } from '@icc/api';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { joinedClasses, openLessons } from '../../platform/access';
import { prepare } from '../../platform/database/prepare';
import { forStudent, found } from '../../platform/routes';
import { joinedClassJson } from '../classes/columns';
import { lessonFacts, toLessonProgress } from '../progress/lesson-progress';
import { ATTEMPT_COLUMNS, latestPractice, toAttempt } from '../work/attempts';
import { submissionColumns, triesLeft } from '../work/submissions';
import { revisionContent, withoutTestKey } from './revisions';

const courseOfClass = prepare<Inputs['courses']['lessonsByCourse']>()((db, arg) =>
  joinedClasses(db, arg('studentId'))
    .where('class.id', '=', arg('classId'))
    .select([joinedClassJson.as('class'), lessonFacts.as('lessons')]),
);

export const lessonsByCourse = forStudent.courses.lessonsByCourse.handler(
  async ({ context, input }) => {
    const [row] = await courseOfClass(context.db, input);
    return { class: found(row).class, lessons: found(row).lessons.map(toLessonProgress) };
  },
);

const lessonOfClass = prepare<Inputs['courses']['lesson']>()((db, arg) =>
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
      'tries',
      'minutes',
      'viewedBlockIds',
      'completedAt',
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

export const lesson = forStudent.courses.lesson.handler(async ({ context: { db }, input }) => {
  const [row] = await lessonOfClass(db, input);
  const { tries, minutes, viewedBlockIds, completedAt, attempts, ...summary } = found(row);
  const { blocks, exercises } = await revisionContent(db, summary.revisionId, summary.keyVersion);
  const isCurrent = ({ exerciseRevisionId }: { exerciseRevisionId: string }) =>
    exercises.some(({ revisionId }) => revisionId === exerciseRevisionId);

  return {
    blocks,
    exercises: exercises.map(withoutTestKey),
    test: { tries, minutes },
    viewedBlockIds: viewedBlockIds ?? [],
    isCompleted: completedAt !== null,
    attempts: attempts.filter(isCurrent).map(toAttempt),
    ...summary,
  };
});
