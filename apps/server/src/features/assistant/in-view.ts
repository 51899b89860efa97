import type { Inputs, Outputs } from '@icc/api';
import { editableCourses, taughtClasses } from '../../platform/access';
import type { Teacher } from '../../platform/caller';
import type { Database } from '../../platform/database/connect';
import { courseJson } from '../courses/columns';
import { editableLesson } from '../courses/drafts';
import { oneHomework } from '../homework/drafts';

export type InView = NonNullable<Outputs['assistant']['assistant']['inView']>;

/** The course, with its class or lesson, to which the ids in a page's address lead. */
export async function inViewOf(
  db: Database,
  teacher: Teacher,
  { classId, lessonId, homeworkId, courseId }: Inputs['assistant']['assistant'],
): Promise<InView | undefined> {
  const course = ['course.id as courseId', courseJson.as('course')] as const;
  if (classId) {
    return taughtClasses(db, teacher.id)
      .where('class.id', '=', classId)
      .select([...course, 'class.id as classId', 'class.name as className'])
      .executeTakeFirst();
  }
  if (lessonId) {
    return editableLesson(db, teacher, lessonId)
      .select([...course, 'lesson.id as lessonId'])
      .executeTakeFirst();
  }
  if (homeworkId) return oneHomework(db, teacher, homeworkId).select(course).executeTakeFirst();
  if (!courseId) return undefined;
  return editableCourses(db, teacher)
    .where('course.id', '=', courseId)
    .select(course)
    .executeTakeFirst();
}
