import type { Exercise, PublishedExercise } from '../content/exercise';
import { kinds, typedIn, type AnswerOf, type Kind, type PartMark } from '../kinds';

/** The typed parts that were marked wrong, which a teacher may accept for everyone. */
export function acceptableParts(
  { kind }: PublishedExercise,
  { answer, parts }: { answer: AnswerOf | null; parts: PartMark[] },
) {
  if (!kinds[kind].accept || !answer || !('fields' in answer)) return [];
  return parts
    .filter(({ verdict }) => verdict === 'wrong')
    .map(({ id }) => ({ partId: id, text: typedIn(answer, id).trim() }))
    .filter(({ text }) => text !== '');
}

/** The exercise with a key that takes this part of the answer as right. */
export function withAccepted<K extends Kind>(
  exercise: Exercise<K>,
  answer: AnswerOf<K>,
  partId: string,
): Exercise<K> {
  const key = kinds[exercise.kind].accept?.(exercise.key, answer, partId) ?? exercise.key;
  return { ...exercise, key };
}
