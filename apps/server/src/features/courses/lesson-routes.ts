import { randomUUID } from 'node:crypto';
import { newLessonDraft } from '@icc/domain';
import { instituteLessons } from '../../platform/access';
import { now } from '../../platform/database/columns';
import { forTeacher, found } from '../../platform/routes';
import { ensureCurrent } from '../../platform/versions';
import { announceCourse, announceDraft } from './announce';
import { courseJson, draftState, positionIn } from './columns';
import { addLesson, attachDraftMedia, editableLesson, ensureEditableCourse } from './drafts';

const routes = forTeacher.courses;

export const createLesson = routes.createLesson.handler(async ({ context, input }) => {
  const { courseId, title } = input;
  const created = await context.db
    .transaction()
    .execute((tx) => addLesson(tx, context.teacher, courseId, newLessonDraft(title)));
  await announceDraft(context, courseId);
  return created;
});

export const duplicateLesson = routes.duplicateLesson.handler(async ({ context, input }) => {
  const { db, teacher } = context;
  const original = editableLesson(db, teacher, input.lessonId).select(['courseId', 'draft']);
  const { courseId, draft } = found(await original.executeTakeFirst());

  const withNewId = <T>(item: T) => ({ ...item, id: randomUUID() });
  const copy = {
    ...draft,
    blocks: draft.blocks.map(withNewId),
    exercises: draft.exercises.map(withNewId),
  };
  const created = await db.transaction().execute((tx) => addLesson(tx, teacher, courseId, copy));
  await announceDraft(context, courseId);
  return created;
});

export const reorderLessons = routes.reorderLessons.handler(async ({ context, input }) => {
  const { db, teacher } = context;
  await ensureEditableCourse(db, teacher, input.courseId);
  await db
    .updateTable('lesson')
    .set({ position: positionIn(input.lessonIds) })
    .where('courseId', '=', input.courseId)
    .execute();
  await announceCourse(context, input.courseId);
  return {};
});

export const lessonDraft = routes.lessonDraft.handler(async ({ context: { db, teacher }, input }) =>
  found(
    await editableLesson(db, teacher, input.lessonId)
      .select([courseJson.as('course'), 'lessonDraft.version', draftState.as('state'), 'draft'])
      .executeTakeFirst(),
  ),
);

export const saveLessonDraft = routes.saveLessonDraft.handler(
  async ({ context: { db, teacher }, input }) => {
    const { lessonId, draft, version } = input;
    await db.transaction().execute(async (tx) => {
      const stored = editableLesson(tx, teacher, lessonId).select('lessonDraft.version');
      ensureCurrent(await stored.forUpdate('lessonDraft').executeTakeFirst(), input);
      await attachDraftMedia(tx, teacher, lessonId, draft);
      await tx
        .updateTable('lessonDraft')
        .set({ draft, version, updatedAt: now })
        .where('lessonId', '=', lessonId)
        .execute();
    });
    return {};
  },
);

export const archiveLesson = routes.archiveLesson.handler(async ({ context, input }) => {
  const { db, teacher } = context;
  const lesson = instituteLessons(db, teacher).where('lesson.id', '=', input.lessonId);
  const updated = await db
    .updateTable('lesson')
    .set({ archivedAt: input.archived ? now : null })
    .where('id', '=', lesson.select('lesson.id'))
    .returning('courseId')
    .executeTakeFirst();
  await announceCourse(context, found(updated).courseId);
  return {};
});
