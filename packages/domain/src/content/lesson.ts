import type { InferType } from 'yup';
import { LIMITS } from '../limits';
import { integer, list, record } from '../validation/fields';
import { blockProblems, blockSchema } from './blocks';
import { exerciseProblems, exerciseSchema, type Exercise } from './exercise';
import { hasText, localisedText } from './localised';
import { problemsWhere, type ProblemCode } from './problems';

export const testSettingsSchema = record({
  tries: integer(1, LIMITS.tries),
  /** Null for an untimed test. */
  minutes: integer(1, LIMITS.testMinutes).nullable(),
});

// yup runs a list's own tests before it has checked the items.
const hasDistinctIds = (items: ({ id: string } | null)[]) =>
  new Set(items.map((item) => item?.id)).size === items.length;

export const exercisesSchema = list(exerciseSchema, LIMITS.exercisesPerLesson).test(
  'distinct',
  hasDistinctIds,
);

export const lessonDraftSchema = record({
  title: localisedText(LIMITS.title),
  blocks: list(blockSchema, LIMITS.blocksPerLesson).test('distinct', hasDistinctIds),
  /** Practice and test exercises together, told apart by `isTest`. */
  exercises: exercisesSchema,
  test: testSettingsSchema,
});

export type TestSettings = InferType<typeof testSettingsSchema>;
export type LessonDraft = InferType<typeof lessonDraftSchema>;

export const newLessonDraft = (title: LessonDraft['title']): LessonDraft => ({
  title,
  blocks: [],
  exercises: [],
  test: { tries: 1, minutes: null },
});

export interface Problem {
  code: ProblemCode;
  /** The block or exercise at fault; null for the lesson as a whole. */
  targetId: string | null;
}

export const problemsAt = (targetId: string | null, codes: ProblemCode[]): Problem[] =>
  codes.map((code) => ({ code, targetId }));

export const problemsAtExercise = (exercise: Exercise) =>
  problemsAt(exercise.id, exerciseProblems(exercise));

/** Long exercises take a while to check, so a caller may have done that one at a time. */
export function lessonProblems(
  { title, blocks, exercises }: LessonDraft,
  byExercise = exercises.map(problemsAtExercise),
): Problem[] {
  const emptyLesson = blocks.length + exercises.length === 0;
  return [
    ...problemsAt(null, problemsWhere({ noTitle: !hasText(title), emptyLesson })),
    ...blocks.flatMap((block) => problemsAt(block.id, blockProblems(block))),
    ...byExercise.flat(),
  ];
}
