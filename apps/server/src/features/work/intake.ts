import { sql } from 'kysely';
import { everJoinedClasses } from '../../platform/access';
import type { Database } from '../../platform/database/connect';
import { prepare, type Operand } from '../../platform/database/prepare';
import { prepareWithSession } from '../../platform/one-trip';
import { exerciseRevisionJson } from '../courses/exercise-revisions';
import { closingTime, deliveryColumns, takesWork, type Sender } from './delivery';

const lessonClosedAt = closingTime('lesson.archivedAt');

/** The lesson revisions on which a student may hand in work. */
const revisionsTakingWork = (db: Database, studentId: Operand, classId: Operand) =>
  everJoinedClasses(db, studentId)
    .innerJoin('lesson', 'lesson.courseId', 'course.id')
    .innerJoin('lessonRevision', 'lessonRevision.lessonId', 'lesson.id')
    .where('class.id', '=', classId)
    .where(takesWork(lessonClosedAt, 'lessonRevision.publishedAt'))
    .select(deliveryColumns(lessonClosedAt))
    .select([
      'lesson.id as lessonId',
      'lesson.keyVersion',
      sql<string[]>`array["lessonRevision".id, lesson."revisionId"]`.as('revisionIds'),
    ]);

const byLesson = prepareWithSession<Sender & { lessonRevisionId: string }>()((db, arg) =>
  revisionsTakingWork(db, arg('studentId'), arg('classId')).where(
    'lessonRevision.id',
    '=',
    arg('lessonRevisionId'),
  ),
);

const byExercise = prepare<Sender & { exerciseRevisionId: string }>()((db, arg) =>
  revisionsTakingWork(db, arg('studentId'), arg('classId'))
    .innerJoin('lessonExercise', 'lessonExercise.lessonRevisionId', 'lessonRevision.id')
    .innerJoin('exerciseRevision', 'exerciseRevision.id', 'lessonExercise.exerciseRevisionId')
    .where('exerciseRevision.id', '=', arg('exerciseRevisionId'))
    // Marking a test's exercise by itself would tell the student its answer.
    .where('exerciseRevision.isTest', 'is', false)
    .select(exerciseRevisionJson.as('exercise'))
    .limit(1),
);

export const intakeForLesson = async (...args: Parameters<typeof byLesson>) =>
  (await byLesson(...args))[0];

export const intakeForPractice = async (...args: Parameters<typeof byExercise>) =>
  (await byExercise(...args))[0];

export type Intake = NonNullable<Awaited<ReturnType<typeof intakeForLesson>>>;
