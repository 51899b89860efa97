import { parse, type Parsed } from '../validation/parse';
import type { AutoMark } from './kind';
import { kinds, type AnswerOf, type KeyOf, type Kind, type QuestionOf } from './table';

export const isAutoMarked = (kind: Kind): boolean => kinds[kind].mark !== 'byTeacher';

export const parseAnswer = <K extends Kind>(kind: K, answer: unknown): Parsed<AnswerOf<K>> =>
  parse(kinds[kind].answer, answer);

/** Null where the teacher must mark it. No answer earns nothing, and needs no teacher. */
export function markAnswer<K extends Kind>(
  exercise: { kind: K; question: QuestionOf<K>; key: KeyOf<K> },
  answer: AnswerOf<K> | null,
): AutoMark | null {
  const nothing = { earned: 0, outOf: 1, parts: [] };
  if (answer === null) return nothing;

  const { mark, isComplete } = kinds[exercise.kind];
  if (mark !== 'byTeacher') return mark(exercise, answer);
  return isComplete(exercise.question, answer) ? null : nothing;
}
