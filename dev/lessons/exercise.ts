import { randomUUID } from 'node:crypto';
import { newExercise, newItemId } from '@icc/domain';
import type { Content, Cue, Exercise, Item, KeyOf, Kind, Localised, QuestionOf } from '@icc/domain';

/** A prompt or a choice: Arabic alone, or any of its versions, a picture and a sound. */
export type Shown = string | (Localised & Omit<Cue, 'text'>);

export function toCue(shown: Shown): Cue {
  if (typeof shown === 'string') return { text: { ar: shown } };
  const { image, audio, ...text } = shown;
  return { text, image, audio };
}

export const toItem = (shown: Shown): Item => ({ id: newItemId(), ...toCue(shown) });

export const exercise = <K extends Kind>(
  kind: K,
  prompt: Shown,
  content: Content<QuestionOf<K>, KeyOf<K>>,
): Exercise<K> => ({
  ...newExercise(kind, randomUUID(), false),
  ...content,
  prompt: toCue(prompt),
});

export const fromQuran = (quoting: Exercise): Exercise => ({ ...quoting, isQuran: true });

export const worth = (points: number, question: Exercise): Exercise => ({ ...question, points });
