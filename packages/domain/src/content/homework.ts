import { string, type InferType } from 'yup';
import { LIMITS } from '../limits';
import { record } from '../validation/fields';
import { exercisesSchema } from './lesson';
import { localisedText } from './localised';
import { audioSchema } from './media';

// yup runs a list's own tests before it has checked the items.
const hasNoTest = (exercises: ({ isTest: boolean } | null)[]) =>
  !exercises.some((exercise) => exercise?.isTest);

const isInstant = (text?: string | null) =>
  typeof text !== 'string' || (text.startsWith('2') && new Date(text).toJSON() === text);

export const homeworkDraftSchema = record({
  title: localisedText(LIMITS.title),
  instructions: localisedText(LIMITS.instructions),
  voice: audioSchema.nullable(),
  /** Each is published with its key, so a test's exercise would give its answer away. */
  exercises: exercisesSchema.test('notTest', hasNoTest),
  /** As `toISOString` writes it. */
  dueAt: string().defined().nullable().test('instant', isInstant),
});

export type HomeworkDraft = InferType<typeof homeworkDraftSchema>;

export const newHomeworkDraft = (title: HomeworkDraft['title']): HomeworkDraft => ({
  title,
  instructions: {},
  voice: null,
  exercises: [],
  dueAt: null,
});
