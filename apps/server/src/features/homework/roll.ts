import type { TaughtHomework } from '@icc/api';
import { expressionBuilder, sql } from 'kysely';
import { isSetToMember } from '../../platform/access';
import type { Teacher } from '../../platform/caller';
import { anyOf, exists } from '../../platform/database/columns';
import type { DB } from '../../platform/database/tables';
import { courseJson, draftState } from '../courses/columns';
import { coversMember, dueAt, handInsBy, isCounted } from './columns';

/** The classes are a list and not a join, which PostgreSQL would repeat for every student. */
const taughtAssignments = (teacher: Teacher) =>
  expressionBuilder<DB, 'homework'>()
    .selectFrom('assignment')
    .whereRef('assignment.homeworkId', '=', 'homework.id')
    .where(
      'assignment.classId',
      '=',
      anyOf(sql`array(select "classId" from "classTeacher" where "teacherId" = ${teacher.id})`),
    );

const handedInHere = exists(handInsBy().whereRef('submission.classId', '=', 'membership.classId'));

/**
 * A teacher's students who are set the query's `homework`, or handed it in before they left or it
 * was withdrawn. Each comes once, however many of the classes they are in.
 */
export const rollOf = (teacher: Teacher) =>
  taughtAssignments(teacher)
    .innerJoin('membership', 'membership.classId', 'assignment.classId')
    .where(coversMember)
    .where((eb) => eb.or([isSetToMember, handedInHere]))
    .distinctOn('membership.userId')
    .select(['membership.userId', 'membership.classId']);

type Counts = Pick<TaughtHomework, 'studentCount' | 'handedInCount'>;

const countsOf = (teacher: Teacher) => sql<Counts>`(
  select json_build_object('studentCount', count(*), 'handedInCount', count(submission."userId"))
  from ${rollOf(teacher)} as roll
  left join submission
    on (submission."homeworkId", submission."userId") = (homework.id, roll."userId") and ${isCounted}
)`;

export function taughtColumns(teacher: Teacher) {
  const classNames = taughtAssignments(teacher)
    .innerJoin('class', 'class.id', 'assignment.classId')
    .where('withdrawnAt', 'is', null)
    .groupBy('class.id')
    .orderBy('class.name')
    .select('class.name');

  return [
    'homework.id',
    'homeworkDraft.title',
    courseJson.as('course'),
    draftState.as('state'),
    dueAt.$castTo<string | null>().as('dueAt'),
    sql<string[]>`array${classNames}`.as('classNames'),
    countsOf(teacher).as('counts'),
  ] as const;
}
