import { flag, integer, oneOf, OUTCOMES, record, uuid } from '@icc/domain';
import { string, type InferType } from 'yup';
import { count, rows, timestamp } from './fields';
import { done, route } from './route';
import { answerSchema, markedItemSchema, workSourceSchema } from './shapes';
import { input, output } from './standard-schema';

/** Where a page ended: a time in microseconds, and an id. */
export const placeSchema = string()
  .required()
  .matches(/^\d{1,16}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);

export const correctionRowSchema = record({
  feedbackId: uuid(),
  attemptId: uuid(),
  classId: uuid(),
  source: workSourceSchema,
  outcome: oneOf(OUTCOMES),
  teacherName: string().defined().nullable(),
  hasVoice: flag(),
  isSeen: flag(),
  createdAt: timestamp(),
});
export type CorrectionRow = InferType<typeof correctionRowSchema>;

const correctedItemSchema = markedItemSchema.shape({ source: workSourceSchema });
export type CorrectedItem = InferType<typeof correctedItemSchema>;

const STUDENT = '/students/{studentId}';
const ATTEMPT = `${STUDENT}/classes/{classId}/attempts/{attemptId}`;
const attempt = { studentId: uuid(), classId: uuid(), attemptId: uuid() };

export const corrections = {
  corrections: route('GET', `${STUDENT}/corrections`, 'A page of corrected work, newest first')
    .input(input({ studentId: uuid(), after: placeSchema.optional() }))
    .output(output({ corrections: rows(correctionRowSchema), next: placeSchema.nullable() })),

  correctedItem: route('GET', ATTEMPT, 'One answer with its feedback and earlier takes')
    .input(input(attempt))
    .output(output({ item: correctedItemSchema })),

  seeFeedback: route('PUT', `${STUDENT}/feedback/{feedbackId}/seen`, 'It is no longer new')
    .input(input({ studentId: uuid(), feedbackId: uuid() }))
    .output(done),

  /** A student who is no longer in the class gets a receipt, in which `item` is null. */
  redoAttempt: route('POST', `${ATTEMPT}/takes`, 'Answer again what was handed back')
    .input(
      input({
        ...attempt,
        id: uuid(),
        /** One more than the take that was handed back. */
        take: integer(2, 1_000_001),
        answer: answerSchema,
        finishedAt: count(),
        sentAt: count(),
      }),
    )
    .output(output({ item: correctedItemSchema.nullable() })),
};
