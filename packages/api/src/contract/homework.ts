import {
  audioSchema,
  flag,
  homeworkDraftSchema,
  instantSchema,
  LIMITS,
  list,
  localisedText,
  publishedExerciseSchema,
  record,
  uuid,
} from '@icc/domain';
import type { InferType } from 'yup';
import { count, nameSchema, rows, timestamp, titleSchema, versionFields } from './fields';
import { done, route } from './route';
import {
  courseSchema,
  draftStateSchema,
  joinedClassSchema,
  markedItemSchema,
  receivedSubmissionSchema,
  submissionSchema,
} from './shapes';
import { input, output } from './standard-schema';
import { answersSchema, queued } from './work';

const homeworkId = uuid();
const studentId = uuid();

/** The id of a page's last row asks for the next page. */
const after = uuid().optional();
const next = uuid().nullable();

const recipientSchema = record({
  classId: uuid(),
  /** Null for the whole class. */
  studentIds: list(uuid(), LIMITS.studentsPerClass).min(1).nullable(),
});
export type Recipient = InferType<typeof recipientSchema>;

export const dueHomeworkSchema = record({
  id: uuid(),
  classId: uuid(),
  title: titleSchema,
  dueAt: timestamp(),
  exerciseCount: count(),
});
export type DueHomework = InferType<typeof dueHomeworkSchema>;

/** Finished after the due time as it stands now. */
const isLate = flag();
const handInSchema = submissionSchema.shape({ isLate });
export type HandIn = InferType<typeof handInSchema>;

/** Its classes and counts cover only what this teacher teaches. */
const taughtHomeworkSchema = record({
  id: uuid(),
  course: courseSchema,
  title: titleSchema,
  state: draftStateSchema,
  /** Null until it is published. */
  dueAt: timestamp().nullable(),
  classNames: rows(nameSchema),
  studentCount: count(),
  handedInCount: count(),
});
export type TaughtHomework = InferType<typeof taughtHomeworkSchema>;

const ONE = '/homework/{homeworkId}';

const forTeachers = {
  homeworkList: route('GET', '/homework', "A page of the teacher's homework, newest first")
    .input(input({ after }))
    .output(output({ homework: rows(taughtHomeworkSchema), next })),

  createHomework: route('POST', '/homework', 'Start a draft homework')
    .input(input({ courseId: uuid(), draft: homeworkDraftSchema }))
    .output(output({ id: uuid(), version: uuid() })),

  homeworkDraft: route('GET', ONE, "A homework's draft, and whom it was set to")
    .input(input({ homeworkId }))
    .output(
      output({
        course: courseSchema,
        version: uuid(),
        state: draftStateSchema,
        draft: homeworkDraftSchema,
        recipients: rows(recipientSchema),
      }),
    ),

  saveHomeworkDraft: route('PUT', ONE, "Save a homework's draft")
    .input(input({ homeworkId, ...versionFields, draft: homeworkDraftSchema }))
    .output(done),

  publishHomework: route('POST', `${ONE}/revisions`, 'Publish the saved version to its recipients')
    .input(
      input({
        homeworkId,
        version: uuid(),
        recipients: list(recipientSchema, LIMITS.classesPerTeacher).min(1),
      }),
    )
    .output(done),

  moveDueTime: route('PUT', `${ONE}/due`, "Move a published homework's due time")
    .input(input({ homeworkId, dueAt: instantSchema }))
    .output(done),

  archiveHomework: route('PUT', `${ONE}/archived`, 'Delete a homework, or undo that')
    .input(input({ homeworkId, archived: flag() }))
    .output(done),

  handIns: route('GET', `${ONE}/students`, 'A page of its students by name, and who has handed in')
    .input(input({ homeworkId, after }))
    .output(
      output({
        homework: taughtHomeworkSchema,
        remindedAt: timestamp().nullable(),
        students: rows(
          record({
            id: uuid(),
            displayName: nameSchema,
            className: nameSchema,
            handIn: handInSchema.nullable(),
          }),
        ),
        next,
      }),
    ),

  studentHandIns: route('GET', `${ONE}/students/{studentId}`, "One student's answers, oldest first")
    .input(input({ homeworkId, studentId }))
    .output(output({ handIns: rows(receivedSubmissionSchema.shape({ isLate })) })),

  /** Those reminded within the last hour are left alone. */
  remind: route('POST', `${ONE}/reminders`, 'Remind those who have not handed in')
    .input(input({ homeworkId }))
    .output(output({ reminded: count() })),
};

const forStudents = {
  homeworkForUser: route(
    'GET',
    '/students/{studentId}/homework',
    "A page of the student's homework: what is to do, then what is handed in",
  )
    .input(input({ studentId, after }))
    .output(
      output({
        classes: rows(joinedClassSchema),
        homework: rows(dueHomeworkSchema.shape({ handIn: handInSchema.nullable() })),
        next,
      }),
    ),

  homework: route(
    'GET',
    '/students/{studentId}/classes/{classId}/homework/{homeworkId}',
    'A homework, with its corrected answers once it is handed in',
  )
    .input(input({ studentId, classId: uuid(), homeworkId }))
    .output(
      output({
        class: joinedClassSchema,
        id: uuid(),
        revisionId: uuid(),
        title: titleSchema,
        instructions: localisedText(LIMITS.instructions),
        voice: audioSchema.nullable(),
        dueAt: timestamp(),
        exercises: rows(publishedExerciseSchema),
        /** The one that counts, which is the first to arrive. */
        handIn: handInSchema.nullable(),
        /** Another came later, as from a second phone. */
        hasSurplus: flag(),
        items: rows(markedItemSchema),
      }),
    ),

  /** `submission` is null in a receipt, which is all that withdrawn or deleted homework gives. */
  submitHomework: route('POST', '/students/{studentId}/hand-ins', 'Hand in a homework')
    .input(input({ ...queued, homeworkRevisionId: uuid(), answers: answersSchema }))
    .output(output({ submission: submissionSchema.nullable() })),
};

export const homework = { ...forTeachers, ...forStudents };
