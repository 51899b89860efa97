import {
  isKind,
  kinds,
  markAnswer,
  outcomeOf,
  type AnswerOf,
  type Kind,
  type Outcome,
  type PartMark,
  type PublishedExercise,
} from '@icc/domain';

export interface MarkedAnswer<K extends Kind = Kind> {
  answer: AnswerOf<K> | null;
  outcome: Outcome;
  parts: PartMark[];
}

export const isAnswered = <K extends Kind>(
  { kind, question }: PublishedExercise<K>,
  answer: AnswerOf<K> | null,
): boolean => answer !== null && isKind(kind) && kinds[kind].isComplete(question, answer);

/** Instant feedback from the key that practice carries. The server's own mark replaces it. */
export function markOnDevice<K extends Kind>(
  { kind, question, key, points }: PublishedExercise<K>,
  answer: AnswerOf<K> | null,
): MarkedAnswer<K> {
  const auto = key === null ? null : markAnswer<K>({ kind, question, key }, answer);
  return { answer, outcome: outcomeOf({ points, auto }), parts: auto?.parts ?? [] };
}

/** Null where the key is withheld, or no one answer is the right one. */
export function solutionOf<K extends Kind>(exercise: PublishedExercise<K>): AnswerOf<K> | null {
  const { kind, question, key } = exercise;
  if (key === null || !isKind(kind)) return null;
  return kinds[kind].solution?.({ question, key }) ?? null;
}
