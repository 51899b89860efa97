import type { ProgressCell } from '@icc/api';
import { sql, type Expression } from 'kysely';
import { prepare } from '../../platform/database/prepare';
import { forTeacher } from '../../platform/routes';
import { taughtClass } from '../classes/taught-class';

/** One list for each field, which PostgreSQL builds far faster than one for each cell. */
interface StoredCells {
  /** From 1. Null for a lesson that isn't in this table. */
  places: (number | null)[];
  areCompleted: boolean[];
  scores: (number | null)[];
  areFinal: boolean[];
}

const publishedLessons = prepare<{ courseId: string }>()((db, arg) =>
  db
    .selectFrom('lesson')
    .innerJoin('lessonRevision', 'lessonRevision.id', 'lesson.revisionId')
    .where('courseId', '=', arg('courseId'))
    .where('archivedAt', 'is', null)
    .orderBy('position')
    .select(['lesson.id', 'title', 'hasTest']),
);

const gathered = (cells: Expression<unknown>) => sql`(
  select json_build_object(
    'places', json_agg(place),
    'areCompleted', json_agg("isCompleted"),
    'scores', json_agg(score),
    'areFinal', json_agg("isFinal")
  )
  from (${cells}) as cell (place, "isCompleted", score, "isFinal")
  having count(*) > 0
)`;

const membersWithCells = prepare<{ classId: string; lessonIds: string[] }>()((db, arg) => {
  const column = sql`array_position(${arg('lessonIds')}::uuid[], progress."lessonId")`;
  const ofMember = sql`progress."userId" = membership."userId"`;

  const currentCells = sql`
    select ${column}, "completedAt" is not null, score, "isFinal"
    from progress where ${ofMember}`;

  // Progress follows a student to their next class, so a former teacher sees only what was done here.
  const formerCells = sql`
    select
      ${column},
      ("completedAt" <= greatest(membership."endedAt", sitting."receivedAt")) is true,
      sitting.score,
      sitting."isFinal" is not false
    from progress
    left join lateral (
      select submission.* from submission
      join "lessonRevision" on "lessonRevision".id = "lessonRevisionId"
      where ("userId", "classId") = (membership."userId", membership."classId")
        and "lessonId" = progress."lessonId" and not "isSurplus"
      order by "receivedAt" desc limit 1
    ) as sitting on true
    where ${ofMember} and ${column} is not null and ("startedAt" <= membership."endedAt" or exists (
      select from attempt
      join "exerciseRevision" on "exerciseRevision".id = "exerciseRevisionId"
      where (attempt."userId", attempt."classId") = (membership."userId", membership."classId")
        and "exerciseRevision"."lessonId" = progress."lessonId"
    ))`;

  const cells = sql<StoredCells | null>`
    case when membership."endedAt" is null
      then ${gathered(currentCells)} else ${gathered(formerCells)}
    end`;

  return db
    .selectFrom('membership')
    .innerJoin('user', 'user.id', 'membership.userId')
    .where('classId', '=', arg('classId'))
    .orderBy('displayName')
    .select(['user.id', 'displayName', 'status', cells.as('stored')]);
});

function toCells(stored: StoredCells | null, lessonCount: number): ProgressCell[] {
  const cells = Array<ProgressCell>(lessonCount).fill(null);
  stored?.places.forEach((place, at) => {
    const status = stored.areCompleted[at] ? 'completed' : 'inProgress';
    if (place) cells[place - 1] = [status, stored.scores[at] ?? null, !stored.areFinal[at]];
  });
  return cells;
}

export const progressTable = forTeacher.progress.progressTable.handler(
  async ({ context: { db, teacher }, input: { classId } }) => {
    const taught = await taughtClass(db, teacher, classId);
    const lessons = await publishedLessons(db, { courseId: taught.course.id });
    const members = await membersWithCells(db, { classId, lessonIds: lessons.map(({ id }) => id) });
    const students = members.map(({ stored, ...member }) => ({
      ...member,
      cells: toCells(stored, lessons.length),
    }));
    return { class: taught, lessons, students };
  },
);
