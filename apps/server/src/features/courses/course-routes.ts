import { LIMITS } from '@icc/domain';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { editableCourses, editableLessons, instituteCourses } from '../../platform/access';
import { isoTime, now } from '../../platform/database/columns';
import { ensureRoom, forTeacher, found } from '../../platform/routes';
import { ensureCurrent } from '../../platform/versions';
import { announceCourse, announceDraft } from './announce';
import { courseJson, draftState, positionIn } from './columns';
import { listedCourses } from './listed-courses';

const routes = forTeacher.courses;

export const courses = routes.courses.handler(async ({ context: { db, teacher } }) => ({
  courses: await listedCourses(db, teacher),
}));

export const createCourse = routes.createCourse.handler(async ({ context, input }) => {
  const { db, teacher } = context;
  await ensureRoom(db, editableCourses(db, teacher), LIMITS.coursesPerInstitute);
  const created = await db
    .insertInto('course')
    .values({ ...input, instituteId: teacher.instituteId })
    .returning('id')
    .executeTakeFirstOrThrow();
  await announceDraft(context, created.id);
  return created;
});

export const reorderCourses = routes.reorderCourses.handler(
  async ({ context: { db, teacher }, input }) => {
    await db
      .updateTable('course')
      .set({ position: positionIn(input.courseIds) })
      .where('id', 'in', editableCourses(db, teacher).select('id'))
      .execute();
    return {};
  },
);

export const course = routes.course.handler(async ({ context: { db, teacher }, input }) => {
  const lessons = editableLessons(db, teacher)
    .where('course.id', '=', input.courseId)
    .orderBy('lesson.position')
    .select([
      'lesson.id',
      'lessonDraft.title',
      'blockCount',
      'exerciseCount',
      draftState.as('state'),
    ])
    .select((eb) => isoTime(eb.ref('updatedAt')).as('updatedAt'));

  return found(
    await editableCourses(db, teacher)
      .where('id', '=', input.courseId)
      .select([courseJson.as('course'), 'version', jsonArrayFrom(lessons).as('lessons')])
      .executeTakeFirst(),
  );
});

export const saveCourse = routes.saveCourse.handler(async ({ context, input }) => {
  const { courseId, title, description, language, version } = input;
  await context.db.transaction().execute(async (tx) => {
    const stored = editableCourses(tx, context.teacher)
      .where('id', '=', courseId)
      .select('version');
    ensureCurrent(await stored.forNoKeyUpdate().executeTakeFirst(), input);
    await tx
      .updateTable('course')
      .set({ title, description, language, version })
      .where('id', '=', courseId)
      .execute();
  });
  await announceCourse(context, courseId);
  return {};
});

export const archiveCourse = routes.archiveCourse.handler(async ({ context, input }) => {
  const { db, teacher } = context;
  const updated = await db
    .updateTable('course')
    .set({ archivedAt: input.archived ? now : null })
    .where('id', '=', instituteCourses(db, teacher).where('id', '=', input.courseId).select('id'))
    .returning('id')
    .executeTakeFirst();
  await announceCourse(context, found(updated).id);
  return {};
});
