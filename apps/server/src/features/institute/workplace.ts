import { editableLessons, taughtClasses, taughtStudents } from '../../platform/access';
import type { Teacher } from '../../platform/caller';
import { exists } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { forTeacher } from '../../platform/routes';
import { runningClassesOf } from '../classes/taught-class';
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

const firstSteps = (db: Database, teacher: Teacher) =>
  db
    .selectNoFrom([
      exists(editableLessons(db, teacher).where('revisionId', 'is not', null)).as('lesson'),
      exists(taughtClasses(db, teacher.id)).as('class'),
      exists(taughtStudents(db, teacher.id)).as('student'),
    ])
    .executeTakeFirstOrThrow();

export const workplace = forTeacher.institute.workplace.handler(
  async ({ context: { db, teacher } }) => {
    const institute = await instituteOf(db, teacher);
    const courses = await listedCourses(db, teacher);
    return {
      institute,
      classes: await runningClassesOf(db, teacher),
      courses,
      toReview: await waitingGroups(db, teacher),
      unreadThreads: await countUnreadThreads(db, teacher),
      savedCorrections: await savedCorrectionsOf(db, teacher),
      checklist: {
        theme: institute.editedAt !== null,
        course: courses.length > 0,
        ...(await firstSteps(db, teacher)),
      },
    };
  },
);
