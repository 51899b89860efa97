import { string, type InferType } from 'yup';
import { LIMITS } from '../limits';
import { record } from '../validation/fields';
import { exercisesSchema, problemsAt, problemsAtExercise, type Problem } from './lesson';
import { hasText, localisedText } from './localised';
import { audioSchema } from './media';
import { problemsWhere } from './problems';

// yup runs a list's own tests before it has checked the items.
const hasNoTest = (exercises: ({ isTest: boolean } | null)[]) =>
  !exercises.some((exercise) => exercise?.isTest);

const isInstant = (text?: string | null) =>
  typeof text !== 'string' || (text.startsWith('2') && new Date(text).toJSON() === text);

/** As `toISOString` writes it. */
export const instantSchema = string().required().test('instant', isInstant);

export const homeworkDraftSchema = record({
  title: localisedText(LIMITS.title),
  instructions: localisedText(LIMITS.instructions),
  voice: audioSchema.nullable(),
  /** Each is published with its key, so a test's exercise would give its answer away. */
  exercises: exercisesSchema.test('notTest', hasNoTest),
  dueAt: instantSchema.nullable(),
});

export type HomeworkDraft = InferType<typeof homeworkDraftSchema>;

export const newHomeworkDraft = (title: HomeworkDraft['title']): HomeworkDraft => ({
  title,
  instructions: {},
  voice: null,
  exercises: [],
  dueAt: null,
});

export function homeworkProblems(
  { title, instructions, voice, exercises, dueAt }: HomeworkDraft,
  byExercise = exercises.map(problemsAtExercise),
): Problem[] {
  const own = problemsWhere({
    noHomeworkTitle: !hasText(title),
    emptyHomework: !hasText(instructions) && !voice && exercises.length === 0,
    noDueTime: !dueAt,
  });
  return [...problemsAt(null, own), ...byExercise.flat()];
}
