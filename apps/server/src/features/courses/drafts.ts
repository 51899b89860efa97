import { LIMITS, mediaIdsIn, type LessonDraft } from '@icc/domain';
import { editableCourses, editableLessons } from '../../platform/access';
import type { Teacher } from '../../platform/caller';
import type { Database } from '../../platform/database/connect';
import { ensureRoom, found } from '../../platform/routes';
import { ensureInstituteMedia } from '../media/ownership';

export const editableLesson = (db: Database, teacher: Teacher, lessonId: string) =>
  editableLessons(db, teacher).where('lesson.id', '=', lessonId);

export async function ensureEditableCourse(db: Database, teacher: Teacher, courseId: string) {
  found(
    await editableCourses(db, teacher).where('id', '=', courseId).select('id').executeTakeFirst(),
  );
}

export async function attachDraftMedia(
  db: Database,
  teacher: Teacher,
  lessonId: string,
  draft: LessonDraft,
) {
  const mediaIds = mediaIdsIn(draft);
  if (mediaIds.length === 0) return;
  await ensureInstituteMedia(db, teacher.instituteId, mediaIds);
  await db
    .insertInto('lessonMedia')
    .values(mediaIds.map((mediaId) => ({ lessonId, mediaId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function addLesson(
  tx: Database,
  teacher: Teacher,
  courseId: string,
  draft: LessonDraft,
) {
  await ensureEditableCourse(tx, teacher, courseId);
  const siblings = editableLessons(tx, teacher).where('course.id', '=', courseId);
  await ensureRoom(tx, siblings, LIMITS.lessonsPerCourse);

  const { id } = await tx
    .insertInto('lesson')
    .values({ courseId })
    .returning('id')
    .executeTakeFirstOrThrow();
  await attachDraftMedia(tx, teacher, id, draft);
  return tx
    .insertInto('lessonDraft')
    .values({ lessonId: id, draft })
    .returning(['lessonId as id', 'version'])
    .executeTakeFirstOrThrow();
}
