import type { TaughtClass } from '@icc/api';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connect';
import { prepare, type Operand } from '../../platform/database/prepare';
import { daysSince } from './lesson-cells';

const everPublished = (db: Database, courseId: Operand) =>
  db
    .selectFrom('lesson')
    .innerJoin('lessonRevision', 'lessonRevision.id', 'lesson.revisionId')
    .where('lesson.courseId', '=', courseId)
    .orderBy('position')
    .select(['lesson.id', 'title', 'hasTest', daysSince(sql.ref('publishedAt')).as('openDays')]);

const presentLessons = prepare<{ courseId: string }>()((db, arg) =>
  everPublished(db, arg('courseId')).where('archivedAt', 'is', null),
);

const wasOpenAtTermEnd = sql<boolean>`
  (lesson."archivedAt" <= class."archivedAt") is not true and exists (
    select from "lessonRevision" where "lessonId" = lesson.id and "publishedAt" <= class."archivedAt"
  )`;

/** An archived class keeps the lessons that it had, whatever its course gains or loses since. */
export function lessonsOf(db: Database, { id, course, isArchived }: TaughtClass) {
  if (!isArchived) return presentLessons(db, { courseId: course.id });
  return everPublished(db, course.id)
    .innerJoin('class', 'class.courseId', 'lesson.courseId')
    .where('class.id', '=', id)
    .where(wasOpenAtTermEnd)
    .execute();
}
