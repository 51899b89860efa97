import { sql, type Expression } from 'kysely';
import { everJoinedClasses } from '../../platform/access';
import type { Database } from '../../platform/database/connect';
import { prepare, type Operand } from '../../platform/database/prepare';
import type { Services } from '../../platform/services';
import { exerciseRevisionJson } from '../courses/exercise-revisions';

interface Sender {
  studentId: string;
  classId: string;
}

/** Where a piece of work goes, whatever it answers. */
export interface Delivery extends Sender {
  courseId: string;
  teacherIds: string[];
  afterClosing: boolean;
}

/** The first of these columns, the student's leaving, and the class's or course's end; else null. */
export const closingTime = (...columns: string[]) =>
  sql`least(${sql.join(['membership.endedAt', 'class.archivedAt', 'course.archivedAt', ...columns].map((name) => sql.ref(name)))})`;

/** A phone can be offline for weeks, so what was published before closing takes work for 60 days. */
export function takesWork(closedAt: Expression<unknown>, publishedAt?: string) {
  const published = publishedAt ? sql.ref(publishedAt) : sql`null`;
  return sql<boolean>`(${closedAt} >= greatest(${published}, now() - interval '60 days')) is not false`;
}

export const deliveryColumns = (closedAt: Expression<unknown>) =>
  [
    'membership.userId as studentId',
    'class.id as classId',
    'course.id as courseId',
    sql<boolean>`${closedAt} is not null`.as('afterClosing'),
    sql<string[]>`array(select "teacherId" from "classTeacher" where "classId" = class.id)`.as(
      'teacherIds',
    ),
  ] as const;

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

const byLesson = prepare<Sender & { lessonRevisionId: string }>()((db, arg) =>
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

export function announceWork(
  { bus }: Services,
  intake: Pick<Delivery, 'studentId' | 'teacherIds' | 'courseId'>,
) {
  bus.announce([intake.studentId, ...intake.teacherIds], {
    topic: 'progress',
    courseId: intake.courseId,
  });
}

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** A device's clock may be set wrong, but it still tells how long the work waited. */
export function finishTime({ finishedAt, sentAt }: { finishedAt: number; sentAt: number }): Date {
  const waited = sentAt - finishedAt;
  // Anything else means that the clock was changed in between.
  return new Date(Date.now() - (waited > 0 && waited < YEAR_MS ? waited : 0));
}
