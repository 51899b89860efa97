import { choicesFrom, letterRecognitionFrom, lookAlikes, memoryRecallFrom } from '@icc/domain';
import type { LetterForm, TajweedRule } from '@icc/domain';
import { exercise, fromQuran, toCue, type Shown } from './exercise';
import { positionsOf } from './words';

export const choose = (prompt: Shown, { right, wrong }: { right: Shown[]; wrong: Shown[] }) =>
  exercise(
    'multipleChoice',
    prompt,
    choicesFrom([...right, ...wrong].map((shown) => [toCue(shown), right.includes(shown)])),
  );

export const trueOrFalse = (value: boolean, statement: Shown) =>
  exercise('trueFalse', statement, { question: {}, key: { value } });

const recognise = (letter: string, form: LetterForm, cue: Shown | null) =>
  exercise(
    'letterRecognition',
    {},
    letterRecognitionFrom({
      letter,
      form,
      decoys: lookAlikes(letter).slice(0, 3),
      cue: cue === null ? null : toCue(cue),
    }),
  );

export const pickLetter = (letter: string, cue: Shown) => recognise(letter, 'isolated', cue);

export const nameForm = (letter: string, form: LetterForm) => recognise(letter, form, null);

export const findWords = (prompt: Shown, text: string, words: string[]) =>
  exercise('findWord', prompt, {
    question: { text },
    key: { positions: words.flatMap((word) => positionsOf(text, word)) },
  });

export function spotTajweed(prompt: Shown, text: string, ruleOn: Record<string, TajweedRule>) {
  const spots = Object.entries(ruleOn).flatMap(([word, rule]) =>
    positionsOf(text, word).map((position) => ({ position, rule })),
  );
  const rules = [...new Set(Object.values(ruleOn))];
  return fromQuran(
    exercise('tajweedSpotting', prompt, { question: { text, rules }, key: { spots } }),
  );
}

export const recall = (text: string, openingWords = 1) =>
  fromQuran(exercise('memoryRecall', {}, memoryRecallFrom({ text, openingWords })));
