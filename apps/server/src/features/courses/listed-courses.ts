import { editableCourses } from '../../platform/access';
import type { Teacher } from '../../platform/caller';
import { countOf } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';

export const listedCourses = (db: Database, teacher: Teacher) =>
  editableCourses(db, teacher)
    .orderBy('position')
    .select(['id', 'title', 'description', 'language'])
    .select((eb) => [
      countOf(
        eb
          .selectFrom('lesson')
          .whereRef('courseId', '=', 'course.id')
          .where('lesson.archivedAt', 'is', null),
      ).as('lessonCount'),
      countOf(eb.selectFrom('class').whereRef('courseId', '=', 'course.id')).as('classCount'),
    ])
    .execute();
