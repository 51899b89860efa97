import { correctionSchema, flag, itemId, KINDS, oneOf, record, uuid } from '@icc/domain';
import { number, type InferType } from 'yup';
import { corrections, placeSchema } from './corrections';
import { markingSchema } from './feedback';
import { count, languageSchema, nameSchema, rows, timestamp, titleSchema } from './fields';
import { done, route } from './route';
import { markedItemSchema, workSourceSchema } from './shapes';
import { input, output } from './standard-schema';

const whoseWork = {
  studentName: nameSchema,
  className: nameSchema,
  courseLanguage: languageSchema,
  source: workSourceSchema,
  receivedAt: timestamp(),
};

const queueEntrySchema = record({ ...whoseWork, attemptId: uuid(), take: count() });
export type QueueEntry = InferType<typeof queueEntrySchema>;

const reviewItemSchema = markedItemSchema.shape({
  ...whoseWork,
  /** The points that it earns without a teacher; null for the kinds that need one. */
  autoScore: number().defined().nullable(),
  afterClosing: flag(),
  /** Part of a sitting or hand-in that doesn't count. */
  isSurplus: flag(),
});
export type ReviewItem = InferType<typeof reviewItemSchema>;

/** How many answers wait, of one class, homework and kind. */
export const waitingGroupSchema = record({
  classId: uuid(),
  className: nameSchema,
  courseLanguage: languageSchema,
  homework: record({ id: uuid(), title: titleSchema }).nullable(),
  kind: oneOf(KINDS),
  waiting: count(),
});

const ATTEMPT = '/attempts/{attemptId}';
const SAVED = '/saved-corrections';
const attemptId = uuid();
const item = output({ item: reviewItemSchema });

const forTeachers = {
  reviewQueue: route('GET', '/review/queue', 'A page of the answers that wait, oldest first')
    .input(
      input({
        classId: uuid().optional(),
        homeworkId: uuid().optional(),
        kind: oneOf(KINDS).optional(),
        after: placeSchema.optional(),
      }),
    )
    .output(
      output({
        entries: rows(queueEntrySchema),
        /** The first few of the first page, in full, so that marking starts at once. */
        ready: rows(reviewItemSchema),
        next: placeSchema.nullable(),
      }),
    ),

  reviewItem: route('GET', ATTEMPT, 'An answer, with all that is needed to mark it')
    .input(input({ attemptId }))
    .output(item),

  /** Refused as stale unless `take` and `basedOn`, the feedback that it replaces, still stand. */
  gradeAttempt: route('POST', `${ATTEMPT}/feedback`, 'Mark an answer, or hand it back')
    .input(
      input({
        id: uuid(),
        attemptId,
        take: count(),
        basedOn: uuid().nullable(),
        marking: markingSchema,
      }),
    )
    .output(item),

  undoGrade: route('DELETE', `${ATTEMPT}/feedback/{id}`, 'Bring back what a mark replaced')
    .input(input({ id: uuid(), attemptId }))
    .output(item),

  acceptAnswer: route('POST', `${ATTEMPT}/accepted`, 'Take a typed part as right for everyone')
    .input(input({ attemptId, take: count(), partId: itemId() }))
    .output(item),

  saveCorrection: route('POST', SAVED, 'Keep a correction to use again')
    .input(input({ correction: correctionSchema }))
    .output(done),

  deleteSavedCorrection: route('DELETE', `${SAVED}/{id}`, 'Students who were sent it keep it')
    .input(input({ id: uuid() }))
    .output(done),
};

export const review = { ...forTeachers, ...corrections };
