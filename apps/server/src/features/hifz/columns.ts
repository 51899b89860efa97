import type { Portion } from '@icc/domain';
import { sql } from 'kysely';

/** Inside a query over `joinedClasses`. A class without memorisation costs one test of a flag. */
export const hifzOnHome = sql<{ timeZone: string; portions: Portion[] } | null>`
  case when class."hasHifz" and class."archivedAt" is null then (
    select json_build_object('timeZone', institute."timeZone", 'portions', own.portions)
    from "hifzRecord" as own
    where own."userId" = membership."userId" and own."instituteId" = institute.id
  ) end`;
