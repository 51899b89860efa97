import type { DueHomework, HandIn } from '@icc/api';
import { expressionBuilder, sql, type Expression } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { isSetToMember } from '../../platform/access';
import { exists, fromNow, isoTime } from '../../platform/database/columns';
import type { DB } from '../../platform/database/tables';
import { exerciseRevisionJson, type ExerciseRevision } from '../courses/exercise-revisions';
import { submissionColumns } from '../work/submissions';

const eb = expressionBuilder<DB, 'homework' | 'membership'>();

const MOST_ON_HOME = 5;

export const isLate = sql<boolean>`submission."finishedAt" > homework."dueAt"`;

/** Whether `assignment` is for the whole class, or names the student of `membership`. */
export const coversMember = sql<boolean>`(
  assignment."studentId" is null or assignment."studentId" = membership."userId"
)`;

export const dueAt = isoTime(sql.ref('homework.dueAt'));

/** Those of the query's `homework`, by the student of its `membership` unless another is named. */
export const handInsBy = (studentId: Expression<string> = eb.ref('membership.userId')) =>
  eb
    .selectFrom('submission')
    .whereRef('submission.homeworkId', '=', 'homework.id')
    .where('submission.userId', '=', studentId);

/** True of a student's first hand-in. Written as the index that serves it is. */
export const isCounted = sql<boolean>`not submission."isSurplus"`;

export const countedHandIn = (studentId?: Expression<string>) =>
  jsonObjectFrom(
    handInsBy(studentId)
      .where(isCounted)
      .select([...submissionColumns, isLate.as('isLate')]),
  ).$castTo<HandIn | null>();

export const isToDo = sql<boolean>`not ${exists(handInsBy().where(isCounted))}`;

/** Needs `homework`, its current `homeworkRevision` and the student's `membership`. */
export const dueColumns = [
  'homework.id',
  'membership.classId',
  'homeworkRevision.title',
  dueAt.as('dueAt'),
  sql<number>`cardinality("exerciseRevisionIds")`.as('exerciseCount'),
] as const;

/** For Home: the next that a `membership` has to hand in. Long overdue work stays in the list. */
export const dueHomework = jsonArrayFrom(
  expressionBuilder<DB, 'membership'>()
    .selectFrom(['assignment', 'homework'])
    .innerJoin('homeworkRevision', 'homeworkRevision.id', 'homework.revisionId')
    .where(isSetToMember)
    .where('homework.dueAt', '>', fromNow('-7 days'))
    .where(isToDo)
    .orderBy('homework.dueAt')
    .limit(sql.lit(MOST_ON_HOME))
    .select(dueColumns),
).$castTo<DueHomework[]>();

/** Those of a `homeworkRevision`, in order. */
export const exercisesJson = sql<ExerciseRevision[]>`to_json(array(
  select ${exerciseRevisionJson}
  from unnest("homeworkRevision"."exerciseRevisionIds") with ordinality as asked (id, position)
  join "exerciseRevision" on "exerciseRevision".id = asked.id
  order by asked.position
))`;
