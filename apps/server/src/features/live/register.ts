import type { AttendanceMark } from '@icc/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connect';

/** Each class `held`, with whoever was a member then. Joining later makes nobody absent. */
export const registers = (db: Database) =>
  db
    .selectFrom('liveSession as held')
    .innerJoin('membership', 'membership.classId', 'held.classId')
    .leftJoin('participant', (join) =>
      join.onRef('sessionId', '=', 'held.id').onRef('participant.userId', '=', 'membership.userId'),
    )
    .where('held.status', '<>', 'scheduled')
    .where(sql<boolean>`membership."joinedAt" <= coalesce(held."endedAt", now())`)
    .where(
      sql<boolean>`coalesce(membership."endedAt" > coalesce(held."openedAt", held."startsAt"), true)`,
    );

/** Nobody is late because their teacher was early, or was late too. */
export const recordedMark = sql<AttendanceMark>`case
  when participant."joinedAt" is null then 'absent'
  when participant."joinedAt" > greatest(held."startsAt", held."openedAt") + interval '10 minutes'
    then 'late'
  else 'present'
end::attendance_mark`;

export const mark = sql<AttendanceMark>`coalesce(participant.mark, ${recordedMark})`;
