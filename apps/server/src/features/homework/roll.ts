import type { TaughtHomework } from '@icc/api';
import { expressionBuilder, sql } from 'kysely';
import { isSetToMember } from '../../platform/access';
import type { Teacher } from '../../platform/caller';
import { exists } from '../../platform/database/columns';
import type { DB } from '../../platform/database/tables';
import { courseJson, draftState } from '../courses/columns';
import { dueAt, handInsBy, isCounted } from './columns';

const taughtAssignments = (teacher: Teacher) =>
  expressionBuilder<DB, 'homework'>()
    .selectFrom('assignment')
    .innerJoin('class', 'class.id', 'assignment.classId')
    .innerJoin('classTeacher', 'classTeacher.classId', 'class.id')
    .whereRef('assignment.homeworkId', '=', 'homework.id')
    .where('classTeacher.teacherId', '=', teacher.id);

const handedInHere = exists(handInsBy().whereRef('submission.classId', '=', 'membership.classId'));

/**
 * A teacher's students who are set the query's `homework`, or handed it in before they left or it
 * was withdrawn. Each comes once, however many of the classes they are in.
 */
export const rollOf = (teacher: Teacher) =>
  taughtAssignments(teacher)
    .innerJoin('membership', 'membership.classId', 'class.id')
    .where(sql<boolean>`(assignment."studentId" = membership."userId") is not false`)
    .where((eb) => eb.or([isSetToMember, handedInHere]))
    .distinctOn('membership.userId')
    .select(['membership.userId', 'class.name as className']);

type Counts = Pick<TaughtHomework, 'studentCount' | 'handedInCount'>;

const countsOf = (teacher: Teacher) => sql<Counts>`(
  select json_build_object('studentCount', count(*), 'handedInCount', count(submission."userId"))
  from ${rollOf(teacher)} as roll
  left join submission
    on (submission."homeworkId", submission."userId") = (homework.id, roll."userId") and ${isCounted}
)`;

export function taughtColumns(teacher: Teacher) {
  const classNames = taughtAssignments(teacher)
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
