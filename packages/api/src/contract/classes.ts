import { classCodeSchema, flag, portionsSchema, record, uuid } from '@icc/domain';
import { string } from 'yup';
import { correctionRowSchema } from './corrections';
import { count, nameSchema, rows, timestamp, titleSchema } from './fields';
import { liveSessionSchema } from './live-fields';
import { dueHomeworkSchema } from './homework';
import { done, route } from './route';
import { joinedClassSchema, memberSchema, taughtClassSchema } from './shapes';
import { input, output } from './standard-schema';

const classId = uuid();
const studentId = uuid();

/** Newest first. */
const archivedPage = { archived: rows(taughtClassSchema), next: classId.nullable() };

const forTeachers = {
  classes: route(
    'GET',
    '/classes',
    "The teacher's classes, and a page of the archived ones",
  ).output(output({ classes: rows(taughtClassSchema), ...archivedPage })),

  archivedClasses: route('GET', '/archived-classes', 'A later page of the archived classes')
    .input(input({ after: classId }))
    .output(output(archivedPage)),

  createClass: route('POST', '/classes', 'Create a class with its first code')
    .input(input({ courseId: uuid(), name: nameSchema }))
    .output(output({ id: uuid(), code: string().required() })),

  roster: route('GET', '/classes/{classId}', 'A class with its students')
    .input(input({ classId }))
    .output(
      output({
        class: taughtClassSchema,
        students: rows(memberSchema.shape({ joinedAt: timestamp() })),
      }),
    ),

  renameClass: route('PUT', '/classes/{classId}/name', 'Rename a class')
    .input(input({ classId, name: nameSchema }))
    .output(done),

  generateCode: route('POST', '/classes/{classId}/code', 'Replace the class code with a new one')
    .input(input({ classId }))
    .output(output({ code: string().required() })),

  revokeCode: route('DELETE', '/classes/{classId}/code', 'Revoke the code and keep the members')
    .input(input({ classId }))
    .output(done),

  removeStudent: route(
    'PUT',
    '/classes/{classId}/students/{studentId}/removed',
    'Remove a student, whom no code then readmits, or undo that',
  )
    .input(input({ classId, studentId, removed: flag() }))
    .output(done),
};

const forStudents = {
  home: route('GET', '/students/{studentId}/home', 'Everything on Home')
    .input(input({ studentId }))
    .output(
      output({
        classes: rows(
          joinedClassSchema.shape({
            unreadMessages: count(),
            lessonCount: count(),
            completedCount: count(),
            /** The newest few that are unseen or to be done again; null where there are none. */
            corrections: rows(correctionRowSchema).nullable(),
            /** The next few to hand in. */
            dueHomework: rows(dueHomeworkSchema),
            /** The confirmed portions; null in a class without memorisation, or before a plan is set. */
            hifz: record({ timeZone: string().required(), portions: portionsSchema }).nullable(),
            /** The open one, and then the next few. */
            liveSessions: rows(liveSessionSchema),
            /** The first lesson that isn't completed. */
            nextLesson: record({ id: uuid(), title: titleSchema }).nullable(),
          }),
        ),
      }),
    ),

  joinClass: route('POST', '/students/{studentId}/classes', 'Join a class by its code')
    .input(input({ studentId, code: classCodeSchema }))
    .output(output({ class: joinedClassSchema, alreadyJoined: flag() })),

  leaveClass: route('DELETE', '/students/{studentId}/classes/{classId}', 'Leave a class')
    .input(input({ studentId, classId }))
    .output(done),
};

export const classes = { ...forTeachers, ...forStudents };
