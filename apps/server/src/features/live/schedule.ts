import { randomUUID } from 'node:crypto';
import { refusal, type SessionPlan } from '@icc/api';
import { LIMITS } from '@icc/domain';
import { sql } from 'kysely';
import type { Teacher } from '../../platform/caller';
import { countOf } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { runningClass } from '../classes/taught-class';
import { isAwaited } from './sessions';

/** Weeks are added before the zone is applied, so a class keeps its hour when the clocks change. */
export const atInstituteTime = (
  { instituteId }: Teacher,
  localTime: string,
  weeksLater = 0,
) => sql<Date>`(
  select (${localTime}::timestamp + make_interval(weeks => ${weeksLater})) at time zone "timeZone"
  from institute where id = ${instituteId}
)`;

/** A class has one session at any moment, so scheduling the same thing twice adds nothing. */
export async function schedule(tx: Database, teacher: Teacher, plan: SessionPlan) {
  const { classId, title, localStart, minutes, weeks } = plan;
  await runningClass(tx, teacher, classId);

  const awaited = tx.selectFrom('liveSession').where('classId', '=', classId).where(isAwaited);
  const { hasPassed, used } = await tx
    .selectNoFrom([
      sql<boolean>`${atInstituteTime(teacher, localStart)} < date_trunc('minute', now())`.as(
        'hasPassed',
      ),
      countOf(awaited).as('used'),
    ])
    .executeTakeFirstOrThrow();
  if (hasPassed) throw refusal('TIME_PASSED');
  if (used + weeks > LIMITS.comingSessions) {
    throw refusal('LIMIT_REACHED', { limit: LIMITS.comingSessions });
  }

  const series = { classId, title: title.trim(), minutes, seriesId: randomUUID() };
  await tx
    .insertInto('liveSession')
    .values(
      Array.from({ length: weeks }, (_, week) => ({
        ...series,
        startsAt: atInstituteTime(teacher, localStart, week),
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
