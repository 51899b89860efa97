import type { Teacher } from '../../platform/caller';
import type { Database } from '../../platform/database/connect';

export async function timeZoneOf(db: Database, teacher: Teacher) {
  const { timeZone } = await db
    .selectFrom('institute')
    .where('id', '=', teacher.instituteId)
    .select('timeZone')
    .executeTakeFirstOrThrow();
  return timeZone;
}
