import { flag, integer, LIMITS, list, record, uuid } from '@icc/domain';
import { count, nameSchema, rows, titleSchema } from './fields';
import { done, route } from './route';
import {
  answerSchema,
  attemptSchema,
  courseSchema,
  joinedClassSchema,
  markedItemSchema,
  receivedSubmissionSchema,
  submissionSchema,
} from './shapes';
import { input, output } from './standard-schema';

/** What every piece of work from the outbox carries. Sending it again returns the first result. */
export const queued = {
  id: uuid(),
  studentId: uuid(),
  classId: uuid(),
  // Both in milliseconds by the device's clock. Only their difference is trusted.
  finishedAt: count(),
  sentAt: count(),
};

const given = { exerciseRevisionId: uuid(), answer: answerSchema };

export const answersSchema = list(record(given), LIMITS.exercisesPerLesson);

const forStudents = {
  /** A student who is no longer in the class gets a receipt, in which `attempt` is null. */
  submitAttempt: route('POST', '/students/{studentId}/attempts', 'Answer a practice exercise')
    .input(
      input({
        ...queued,
        ...given,
        /** Counts up for each exercise, so that an old retry never replaces a newer answer. */
        take: integer(1, 1_000_000),
      }),
    )
    .output(output({ attempt: attemptSchema.nullable() })),

  /** Likewise, `submission` is null in a receipt. */
  submitTest: route('POST', '/students/{studentId}/submissions', 'Hand in one sitting of a test')
    .input(
      input({
        ...queued,
        lessonRevisionId: uuid(),
        answers: answersSchema,
      }),
    )
    .output(output({ submission: submissionSchema.nullable() })),

  correctedTest: route(
    'GET',
    '/students/{studentId}/classes/{classId}/submissions/{submissionId}',
    'A marked sitting, with the right answers once no try remains',
  )
    .input(input({ studentId: uuid(), classId: uuid(), submissionId: uuid() }))
    .output(
      output({
        class: joinedClassSchema,
        lessonId: uuid(),
        title: titleSchema,
        submission: submissionSchema,
        triesLeft: count(),
        items: rows(markedItemSchema),
      }),
    ),
};

const CELL = '/classes/{classId}/students/{studentId}/lessons/{lessonId}';
const cell = input({ classId: uuid(), studentId: uuid(), lessonId: uuid() });

const forTeachers = {
  studentWork: route('GET', CELL, "One student's answers in one lesson")
    .input(cell)
    .output(
      output({
        course: courseSchema,
        studentName: nameSchema,
        title: titleSchema,
        triesLeft: count(),
        /** Newest first. */
        sittings: rows(receivedSubmissionSchema),
        /** The latest attempt at each practice exercise. */
        practice: rows(markedItemSchema.shape({ afterClosing: flag() })),
      }),
    ),

  reopenTest: route('POST', `${CELL}/reopen`, 'Give one more try to a student who has none left')
    .input(cell)
    .output(done),
};

export const work = { ...forStudents, ...forTeachers };
