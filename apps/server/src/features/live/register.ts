import type { AttendanceMark } from '@icc/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connect';

const start = sql`coalesce(held."openedAt", held."startsAt")`;

/** A register taken by hand may be filled in days after its class. */
const end = sql`case
  when held."openedAt" is null then held."startsAt" else coalesce(held."endedAt", now())
end`;

/** Each class `held`, with whoever was a member then. Joining later makes nobody absent. */
export const registers = (db: Database) =>
  db
    .selectFrom('liveSession as held')
    .innerJoin('membership', 'membership.classId', 'held.classId')
    .leftJoinLateral(
      (eb) =>
        eb
          .selectFrom('participant')
          .whereRef('sessionId', '=', 'held.id')
          .whereRef('participant.userId', '=', 'membership.userId')
          // Without it, PostgreSQL reads every class's attendance for one class's term.
          .limit(sql.lit(1))
          .selectAll('participant')
          .as('participant'),
      (join) => join.onTrue(),
    )
    .where('held.status', '<>', 'scheduled')
    .where(sql<boolean>`membership."joinedAt" <= coalesce(held."endedAt", now())`)
    .where(sql<boolean>`coalesce(membership."endedAt" > ${start}, true)`)
    .where(sql<boolean>`not (membership.away @> ${start} and membership.away @> ${end})`);

/** Nobody is late because their teacher was early, or was late too. */
export const recordedMark = sql<AttendanceMark>`case
  when participant."joinedAt" is null then 'absent'
  when participant."joinedAt" > greatest(held."startsAt", held."openedAt") + interval '10 minutes'
    then 'late'
  else 'present'
end::attendance_mark`;

export const mark = sql<AttendanceMark>`coalesce(participant.mark, ${recordedMark})`;
