import type { LessonProgress } from '@icc/api';
import { lessonStanding, type Localised } from '@icc/domain';
import { sql } from 'kysely';
import { hasItemIn } from '../work/submissions';

/**
 * Inside a query over `membership` and `course`: the published lessons, and that member's progress.
 * PostgreSQL skips an outer join whose table goes unused.
 */
const memberLessons = sql`
  lesson
  left join "lessonRevision" as revision on revision.id = lesson."revisionId"
  left join progress on progress."lessonId" = lesson.id and progress."userId" = membership."userId"
  where lesson."courseId" = course.id and lesson."revisionId" is not null and lesson."archivedAt" is null`;

/** A tuple, which PostgreSQL builds and Node parses in half the time of a record. */
type LessonFacts = [
  id: string,
  title: Localised,
  totalBlocks: number,
  hasTest: boolean,
  /** Null for a lesson not started. */
  completedBlocks: number | null,
  wasCompleted: boolean,
  testSubmitted: boolean,
  percent: number | null,
  marking: 'final' | 'awaiting' | 'handedBack',
];

export const lessonFacts = sql<LessonFacts[]>`(
  select coalesce(json_agg(json_build_array(
    lesson.id,
    revision.title,
    cardinality("blockIds"),
    "hasTest",
    case
      when "completedAt" is not null then cardinality("blockIds")
      when "startedAt" is not null
        then (select count(*) from unnest("blockIds") as id where id = any("viewedBlockIds"))
    end,
    "completedAt" is not null,
    "submissionId" is not null,
    score,
    case
      when "isFinal" is not false then 'final'
      when ${hasItemIn('progress.submissionId', ['handedBack'])} then 'handedBack'
      else 'awaiting'
    end
  ) order by lesson.position), '[]')
  from ${memberLessons}
)`;

export function toLessonProgress(facts: LessonFacts): LessonProgress {
  const [id, title, totalBlocks, hasTest, viewed, wasCompleted, testSubmitted, percent, marking] =
    facts;
  const [started, completedBlocks] = [viewed !== null, viewed ?? 0];
  const study = { started, wasCompleted, completedBlocks, totalBlocks, hasTest, testSubmitted };
  const score =
    marking === 'handedBack'
      ? { percent, isFinal: false, isHandedBack: true }
      : { percent, isFinal: marking === 'final' };
  return Object.assign(
    { id, title, completedBlocks, totalBlocks, hasTest, score: testSubmitted ? score : null },
    lessonStanding(study),
  );
}

interface CourseStanding {
  lessonCount: number;
  completedCount: number;
  nextLesson: { id: string; title: Localised } | null;
}

export const courseStanding = sql<CourseStanding>`(
  select json_build_object(
    'lessonCount', total,
    'completedCount', completed,
    'nextLesson', (
      select json_build_object('id', "lessonId", 'title', title) from "lessonRevision" where id = next
    )
  )
  from (
    select
      count(*) as total,
      count("completedAt") as completed,
      (array_agg("revisionId" order by lesson.position) filter (where "completedAt" is null))[1] as next
    from ${memberLessons}
  ) as standing
)`;
