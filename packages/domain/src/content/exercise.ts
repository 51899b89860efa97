import type { ObjectShape, Schema } from 'yup';
import { KINDS, kinds, type KeyOf, type Kind, type QuestionOf } from '../kinds';
import { LIMITS } from '../limits';
import type { Random } from '../random';
import { flag, integer, oneOf, record, uuid, variants } from '../validation/fields';
import { cueSchema, isEmptyCue, type Cue } from './cue';
import { problemsWhere, type ProblemCode } from './problems';

interface ExerciseFields<K extends Kind> {
  id: string;
  kind: K;
  prompt: Cue;
  points: number;
  isTest: boolean;
  /** Its Arabic is from the Quran, and so is drawn in the Quran font. */
  isQuran?: boolean;
  question: QuestionOf<K>;
}

/** An exercise as its teacher writes it. */
export type Exercise<K extends Kind = Kind> = {
  [P in K]: ExerciseFields<P> & { key: KeyOf<P> };
}[K];

/** One published revision. A test's exercise has no key until its right answers may be shown. */
export type PublishedExercise<K extends Kind = Kind> = {
  [P in K]: ExerciseFields<P> & { revisionId: string; key: KeyOf<P> | null };
}[K];

const schemasWith = (extra: (kind: Kind) => ObjectShape) =>
  Object.fromEntries(
    KINDS.map((kind) => [
      kind,
      record({
        id: uuid(),
        kind: oneOf([kind]),
        prompt: cueSchema,
        points: integer(0, LIMITS.points),
        isTest: flag(),
        isQuran: flag().optional(),
        question: kinds[kind].question,
        ...extra(kind),
      }),
    ]),
  );

export const exerciseSchema = variants<Exercise>(schemasWith((kind) => ({ key: kinds[kind].key })));

// yup types `nullable()` loosely on its base class.
const orNull = (schema: { nullable: () => Schema }) => schema.nullable();

export const publishedExerciseSchema = variants<PublishedExercise>(
  schemasWith((kind) => ({ revisionId: uuid(), key: orNull(kinds[kind].key) })),
);

export function newExercise<K extends Kind>(kind: K, id: string, isTest: boolean): Exercise<K> {
  const { question, key } = kinds[kind].blank();
  return { id, kind, prompt: { text: {} }, points: 1, isTest, question, key };
}

export function exerciseProblems<K extends Kind>(exercise: Exercise<K>): ProblemCode[] {
  const logic = kinds[exercise.kind];
  const needsPrompt = logic.isUnclearAlone?.(exercise.question) ?? logic.needsPrompt;
  return [
    ...problemsWhere({ noPrompt: needsPrompt && isEmptyCue(exercise.prompt) }),
    ...logic.problems(exercise),
  ];
}

/** The exercise as it is published: nothing in its question's order or ids follows from its key. */
export function disguiseExercise<K extends Kind>(
  exercise: Exercise<K>,
  random: Random,
): Exercise<K> {
  return { ...exercise, ...kinds[exercise.kind].disguise?.(exercise, random) };
}
