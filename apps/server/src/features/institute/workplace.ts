import { editableLessons, taughtStudents } from '../../platform/access';
import type { Teacher } from '../../platform/caller';
import { exists } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { forTeacher } from '../../platform/routes';
import { classesOf } from '../classes/taught-class';
import { listedCourses } from '../courses/listed-courses';
import { countUnreadThreads } from '../messages/inbox';
import { waitingGroups } from '../review/queue';
import { savedCorrectionsOf } from '../review/saved-corrections';

export async function instituteOf(db: Database, { instituteId, isOwner }: Teacher) {
  const row = await db
    .selectFrom('institute')
    .where('id', '=', instituteId)
    .select(['id', 'version', 'name', 'timeZone', 'brand', 'logo', 'editedAt'])
    .executeTakeFirstOrThrow();
  return { ...row, isOwner };
}

const firstLessonAndStudent = (db: Database, teacher: Teacher) =>
  db
    .selectNoFrom([
      exists(editableLessons(db, teacher).where('revisionId', 'is not', null)).as('lesson'),
      exists(taughtStudents(db, teacher.id)).as('student'),
    ])
    .executeTakeFirstOrThrow();

export const workplace = forTeacher.institute.workplace.handler(
  async ({ context: { db, teacher } }) => {
    const institute = await instituteOf(db, teacher);
    const { classes, archived } = await classesOf(db, teacher);
    const courses = await listedCourses(db, teacher);
    return {
      institute,
      classes,
      courses,
      toReview: await waitingGroups(db, teacher),
      unreadThreads: await countUnreadThreads(db, teacher),
      savedCorrections: await savedCorrectionsOf(db, teacher),
      checklist: {
        theme: institute.editedAt !== null,
        course: courses.length > 0,
        class: classes.length + archived.length > 0,
        ...(await firstLessonAndStudent(db, teacher)),
      },
    };
  },
);
