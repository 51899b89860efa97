import { briefCell, type BriefCell } from '@icc/domain';
import { sql, type Expression } from 'kysely';
import type { Operand } from '../../platform/database/prepare';
import { hasItemIn } from '../work/submissions';
import { isKnownHere, partedAt } from './parting';

/** One list for each field, which PostgreSQL builds far faster than one for each cell. */
interface StoredCells {
  /** From 1. Null for a lesson that isn't in this table. */
  places: (number | null)[];
  scores: (number | null)[];
  /** Places again, as few cells are either. */
  unfinished: number[] | null;
  awaiting: number[] | null;
  /** Since they last started or finished one of these lessons. */
  quietDays: number | null;
}

export const daysSince = (time: Expression<unknown>) =>
  sql<number>`date_part('day', now() - ${time})`;

/** The offset keeps PostgreSQL from working out each place twice. */
const gathered = (cells: Expression<unknown>) => sql`(
  select json_build_object(
    'places', array_agg(place),
    'scores', array_agg(score),
    'unfinished', array_agg(place) filter (where not "isCompleted"),
    'awaiting', array_agg(place) filter (where "isAwaiting"),
    'quietDays', ${daysSince(sql`max("movedAt") filter (where place is not null)`)}
  )
  from (${cells} offset 0) as cell (place, "isCompleted", score, "isAwaiting", "movedAt")
  having count(*) > 0
)`;

/** Work that was handed back waits for the student instead. */
const awaitsMark = (isFinal: string, submissionId: string) => sql`
  ${sql.ref(isFinal)} is false and ${hasItemIn(submissionId, ['draft', 'awaitingReview'])}`;

/** Those of the query's `membership` in its `class`. */
export function storedCells(lessonIds: Operand<string[]>) {
  const column = sql`array_position(${lessonIds}::uuid[], progress."lessonId")`;
  const ofMember = sql`progress."userId" = membership."userId"`;

  // The order makes PostgreSQL walk the index, in half the time of building a bitmap from it.
  const current = sql`
    select
      ${column},
      "completedAt" is not null,
      score,
      ${awaitsMark('isFinal', 'progress.submissionId')},
      coalesce("completedAt", "startedAt")
    from progress where ${ofMember} order by progress."lessonId"`;

  const atParting = sql`
    select
      ${column},
      ("completedAt" <= greatest(${partedAt}, sitting."receivedAt")) is true,
      sitting.score,
      ${awaitsMark('sitting.isFinal', 'sitting.id')},
      ${partedAt}
    from progress
    left join lateral (
      select submission.* from submission
      join "lessonRevision" on "lessonRevision".id = "lessonRevisionId"
      where "userId" = membership."userId" and "lessonId" = progress."lessonId"
        and not "isSurplus" and ${isKnownHere}
      order by "receivedAt" desc limit 1
    ) as sitting on true
    where ${ofMember} and ${column} is not null and ("startedAt" <= ${partedAt} or exists (
      select from attempt
      join "exerciseRevision" on "exerciseRevision".id = "exerciseRevisionId"
      where (attempt."userId", attempt."classId") = (membership."userId", membership."classId")
        and "exerciseRevision"."lessonId" = progress."lessonId"
    ))`;

  return sql<StoredCells | null>`
    case when ${partedAt} is null then ${gathered(current)} else ${gathered(atParting)} end`;
}

export function toCells(stored: StoredCells | null, lessonCount: number): BriefCell[] {
  const cells = Array<BriefCell>(lessonCount).fill(null);
  stored?.places.forEach((place, at) => {
    if (!place) return;
    const status = stored.unfinished?.includes(place) ? 'inProgress' : 'completed';
    const isAwaiting = stored.awaiting?.includes(place) ?? false;
    cells[place - 1] = briefCell([status, stored.scores[at] ?? null, isAwaiting]);
  });
  return cells;
}
