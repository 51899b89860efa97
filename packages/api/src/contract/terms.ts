import { flag, record, uuid } from '@icc/domain';
import { courseTitleSchema, nameSchema, rows } from './fields';
import { done, route } from './route';
import { courseSchema } from './shapes';
import { input, output } from './standard-schema';

const classId = uuid();
const courseId = uuid();
const created = output({ id: uuid() });

export const terms = {
  instituteClasses: route(
    'GET',
    '/institute/classes',
    'The classes to which a student can be moved',
  ).output(
    output({
      classes: rows(
        record({ id: uuid(), name: nameSchema, course: courseSchema, teachers: rows(nameSchema) }),
      ),
    }),
  ),

  moveStudent: route(
    'POST',
    '/classes/{classId}/students/{studentId}/move',
    'Move a student to another class',
  )
    .input(input({ classId, studentId: uuid(), toClassId: uuid() }))
    .output(done),

  archiveClass: route('PUT', '/classes/{classId}/archived', 'Make a class read-only, or reopen it')
    .input(input({ classId, archived: flag() }))
    .output(done),

  startNextTerm: route(
    'POST',
    '/classes/{classId}/next-term',
    'Create a class with the same students and teachers',
  )
    .input(input({ classId, courseId, name: nameSchema, archive: flag() }))
    .output(created),

  copyCourse: route('POST', '/courses/{courseId}/copy', 'Copy a course with all its lessons')
    .input(input({ courseId, title: courseTitleSchema }))
    .output(created),
};
