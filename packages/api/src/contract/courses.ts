import {
  blockSchema,
  flag,
  lessonDraftSchema,
  LIMITS,
  list,
  publishedExerciseSchema,
  record,
  testSettingsSchema,
  uuid,
} from '@icc/domain';
import {
  count,
  courseTitleSchema,
  descriptionSchema,
  languageSchema,
  rows,
  timestamp,
  titleSchema,
  versionFields,
} from './fields';
import { done, route } from './route';
import {
  attemptSchema,
  courseSchema,
  draftStateSchema,
  joinedClassSchema,
  lessonProgressSchema,
  submissionSchema,
} from './shapes';
import { input, output } from './standard-schema';

const courseId = uuid();
const lessonId = uuid();
const created = output({ id: uuid() });
const details = {
  title: courseTitleSchema,
  description: descriptionSchema,
  language: languageSchema,
};

export const listedCourseSchema = courseSchema.shape({ lessonCount: count(), classCount: count() });

const forTeachers = {
  courses: route('GET', '/courses', "The institute's courses, in order").output(
    output({ courses: rows(listedCourseSchema) }),
  ),

  createCourse: route('POST', '/courses', 'Create a course').input(input(details)).output(created),

  reorderCourses: route('PUT', '/course-order', 'Put the courses in order')
    .input(input({ courseIds: list(uuid(), LIMITS.coursesPerInstitute) }))
    .output(done),

  course: route('GET', '/courses/{courseId}', 'A course with its lessons')
    .input(input({ courseId }))
    .output(
      output({
        course: courseSchema,
        version: uuid(),
        lessons: rows(
          record({
            id: uuid(),
            title: titleSchema,
            state: draftStateSchema,
            blockCount: count(),
            exerciseCount: count(),
            updatedAt: timestamp(),
          }),
        ),
      }),
    ),

  saveCourse: route('PUT', '/courses/{courseId}', "Save a course's details")
    .input(input({ courseId, ...versionFields, ...details }))
    .output(done),

  archiveCourse: route('PUT', '/courses/{courseId}/archived', 'Delete a course, or undo that')
    .input(input({ courseId, archived: flag() }))
    .output(done),

  createLesson: route('POST', '/courses/{courseId}/lessons', 'Add a draft lesson')
    .input(input({ courseId, title: titleSchema }))
    .output(output({ id: uuid(), version: uuid() })),

  reorderLessons: route('PUT', '/courses/{courseId}/lesson-order', 'Put the lessons in order')
    .input(input({ courseId, lessonIds: list(uuid(), LIMITS.lessonsPerCourse) }))
    .output(done),

  lessonDraft: route('GET', '/lessons/{lessonId}', "A lesson's draft")
    .input(input({ lessonId }))
    .output(
      output({
        course: courseSchema,
        version: uuid(),
        state: draftStateSchema,
        draft: lessonDraftSchema,
      }),
    ),

  saveLessonDraft: route('PUT', '/lessons/{lessonId}', "Save a lesson's draft")
    .input(input({ lessonId, ...versionFields, draft: lessonDraftSchema }))
    .output(done),

  publishLesson: route('POST', '/lessons/{lessonId}/revisions', 'Publish the saved version')
    .input(input({ lessonId, version: uuid() }))
    .output(output({ revisionId: uuid() })),

  duplicateLesson: route('POST', '/lessons/{lessonId}/copies', 'Copy a lesson as a new draft')
    .input(input({ lessonId }))
    .output(created),

  archiveLesson: route('PUT', '/lessons/{lessonId}/archived', 'Delete a lesson, or undo that')
    .input(input({ lessonId, archived: flag() }))
    .output(done),
};

const CLASS_LESSONS = '/students/{studentId}/classes/{classId}/lessons';
const member = { studentId: uuid(), classId: uuid() };

const forStudents = {
  lessonsByCourse: route('GET', CLASS_LESSONS, "A class's lessons, with status and score")
    .input(input(member))
    .output(output({ class: joinedClassSchema, lessons: rows(lessonProgressSchema) })),

  lesson: route('GET', `${CLASS_LESSONS}/{lessonId}`, 'A published lesson, and the work done on it')
    .input(input({ ...member, lessonId }))
    .output(
      output({
        class: joinedClassSchema,
        id: uuid(),
        revisionId: uuid(),
        title: titleSchema,
        blocks: rows(blockSchema),
        exercises: rows(publishedExerciseSchema),
        test: testSettingsSchema,
        viewedBlockIds: rows(uuid()),
        isCompleted: flag(),
        /** The latest attempt at each practice exercise. */
        attempts: rows(attemptSchema),
        triesLeft: count(),
        /** The latest sitting that counts. */
        submission: submissionSchema.nullable(),
      }),
    ),
};

export const courses = { ...forTeachers, ...forStudents };
