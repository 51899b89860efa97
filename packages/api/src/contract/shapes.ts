import {
  ATTEMPT_STATUSES,
  flag,
  imageSchema,
  integer,
  LESSON_STATUSES,
  oneOf,
  OUTCOMES,
  PORTION_KINDS,
  publishedExerciseSchema,
  record,
  uuid,
  type AnswerOf,
  type PartMark,
} from '@icc/domain';
import { brandSchema } from '@icc/theme';
import { mixed, number, string, type InferType } from 'yup';
import { feedbackSchema } from './feedback';
import {
  count,
  descriptionSchema,
  languageSchema,
  nameSchema,
  rows,
  timestamp,
  titleSchema,
} from './fields';

// The parts that more than one feature's replies are made of.

const instituteLookSchema = record({
  id: uuid(),
  name: nameSchema,
  brand: brandSchema,
  logo: imageSchema.nullable(),
});
export type InstituteLook = InferType<typeof instituteLookSchema>;

export const courseSchema = record({
  id: uuid(),
  title: titleSchema,
  description: descriptionSchema,
  language: languageSchema,
});
export type Course = InferType<typeof courseSchema>;

const classFields = { id: uuid(), name: nameSchema, course: courseSchema, isArchived: flag() };

/** A class as its student sees it. */
export const joinedClassSchema = record({
  ...classFields,
  institute: instituteLookSchema,
});
export type JoinedClass = InferType<typeof joinedClassSchema>;

/** A class as its teacher sees it. */
export const taughtClassSchema = record({
  ...classFields,
  hasHifz: flag(),
  /** Null once revoked. */
  code: string().defined().nullable(),
  studentCount: count(),
});
export type TaughtClass = InferType<typeof taughtClassSchema>;

export const memberSchema = record({
  id: uuid(),
  displayName: nameSchema,
  status: oneOf(['active', 'left', 'removed']),
});

const testScoreSchema = record({
  percent: integer(0, 100).nullable(),
  isFinal: flag(),
  /** Sent only while an answer waits to be done again. */
  isHandedBack: flag().optional(),
});

/** One student's standing in one lesson. */
export const lessonProgressSchema = record({
  id: uuid(),
  title: titleSchema,
  status: oneOf(LESSON_STATUSES),
  percent: integer(0, 100),
  completedBlocks: count(),
  totalBlocks: count(),
  hasTest: flag(),
  /** Of the latest sitting that counts; null before the first. */
  score: testScoreSchema.nullable(),
});
export type LessonProgress = InferType<typeof lessonProgressSchema>;

/** Its shape depends on the exercise's kind, which checks it. Null is no answer. */
export const answerSchema = mixed<AnswerOf>().defined().nullable();

const pastTakeSchema = record({
  id: uuid(),
  take: count(),
  answer: answerSchema,
  feedback: feedbackSchema.nullable(),
});
export type PastTake = InferType<typeof pastTakeSchema>;

export const attemptSchema = record({
  id: uuid(),
  exerciseRevisionId: uuid(),
  take: count(),
  answer: answerSchema,
  /** `draft` while its recording has yet to arrive. */
  status: oneOf(ATTEMPT_STATUSES),
  outcome: oneOf(OUTCOMES),
  /** Points earned; null while it awaits the teacher. */
  score: number().defined().nullable(),
  parts: rows(mixed<PartMark>().required()),
  feedback: feedbackSchema.nullable(),
  /** Newest first; null where there are none. */
  earlier: rows(pastTakeSchema).nullable(),
});
export type Attempt = InferType<typeof attemptSchema>;

/** An answer beside the question as the student saw it. */
export const markedItemSchema = record({
  exercise: publishedExerciseSchema,
  attempt: attemptSchema,
});
export type MarkedItem = InferType<typeof markedItemSchema>;

/** What an attempt was done for. `id` is the lesson's, the homework's or the portion's. */
export const workSourceSchema = record({
  type: oneOf(['practice', 'test', 'homework', ...PORTION_KINDS]),
  id: uuid(),
  title: titleSchema,
});
export type WorkSource = InferType<typeof workSourceSchema>;

/** One sitting of a test, or one hand-in of a homework. */
export const submissionSchema = record({
  id: uuid(),
  score: testScoreSchema,
  /** Sat when no try remained, as on a second offline phone. It is kept, and doesn't count. */
  isSurplus: flag(),
  finishedAt: timestamp(),
});
export type Submission = InferType<typeof submissionSchema>;

/** The same for a teacher, with its answers. */
export const receivedSubmissionSchema = submissionSchema.shape({
  receivedAt: timestamp(),
  /** It arrived after the student had left, or what it answers was deleted. */
  afterClosing: flag(),
  items: rows(markedItemSchema),
});
export type ReceivedSubmission = InferType<typeof receivedSubmissionSchema>;

/** `changed` is published, with newer edits that students don't see yet. */
export const draftStateSchema = oneOf(['draft', 'published', 'changed']);
export type DraftState = InferType<typeof draftStateSchema>;
