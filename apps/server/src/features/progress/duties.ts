import { CONCERN_RULES, type HomeworkCell, type Missed } from '@icc/domain';
import { sql, type Expression } from 'kysely';
import { fallsDueAt, wasSetToMember } from '../../platform/access';
import { fromNow, now } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { prepare, type Operand } from '../../platform/database/prepare';
import { coversMember, isCounted, isLate } from '../homework/columns';
import { mark, registers } from '../live/register';
import { isKnownHere, partedAt } from './parting';

// What a class asks of its students besides lessons: one row for each student and each thing asked.

const wasAsked = sql`${wasSetToMember} and (membership."endedAt" < ${fallsDueAt}) is not true`;

/** A hand-in stays on the record when its student leaves, or the homework is withdrawn. */
export const homeworkOfClass = (db: Database, classId: Operand) =>
  db
    .selectFrom('assignment')
    .innerJoin('homework', 'homework.id', 'assignment.homeworkId')
    .innerJoin('class', 'class.id', 'assignment.classId')
    .innerJoin('membership', 'membership.classId', 'class.id')
    .leftJoin('submission', (join) =>
      join
        .onRef('submission.homeworkId', '=', 'homework.id')
        .onRef('submission.userId', '=', 'membership.userId')
        .on(isCounted)
        .on(isKnownHere),
    )
    .where('class.id', '=', classId)
    .where(coversMember)
    .where('homework.archivedAt', 'is', null)
    .where(sql<boolean>`(${wasAsked} or submission."classId" = class.id)`);

export const homeworkCell = sql<HomeworkCell>`json_build_array(
  case
    when ${isLate} then 'late'
    when submission.id is not null then 'onTime'
    when homework."dueAt" < least(${partedAt}, now()) then 'missing'
    else 'due'
  end,
  submission.score,
  submission."isFinal" is false
)`;

export const attendanceOfClass = (db: Database, classId: Operand) =>
  registers(db).where('held.classId', '=', classId).where('held.status', '=', 'ended');

const missedByStudent = (duties: Expression<unknown>) => sql<Record<string, Missed> | null>`(
  select json_object_agg("userId", json_build_array(missed, asked)) from (
    select "userId", count(*) filter (where "isMissed") as missed, count(distinct id) as asked
    from ${duties} as duty group by "userId"
  ) as tally where missed > 0
)`;

export const recentlyMissed = prepare<{ classId: string }>()((db, arg) => {
  const lately = fromNow(`${-CONCERN_RULES.recentDays} days`);
  const homework = homeworkOfClass(db, arg('classId'))
    .where('homework.dueAt', '>', lately)
    .where('homework.dueAt', '<', now)
    .select(['membership.userId', 'homework.id', sql`submission.id is null`.as('isMissed')]);
  const classes = attendanceOfClass(db, arg('classId'))
    .where('held.startsAt', '>', lately)
    .select(['membership.userId', 'held.id', sql`${mark} = 'absent'`.as('isMissed')]);

  return db.selectNoFrom([
    missedByStudent(homework).as('homework'),
    missedByStudent(classes).as('classes'),
  ]);
});
