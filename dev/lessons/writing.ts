import {
  alternating,
  blanksFrom,
  DEFAULT_TEXT_RULES,
  DICTATION_FIELD,
  tableFrom,
  vowellingFrom,
} from '@icc/domain';
import type { AudioRef, LetterForm, Localised } from '@icc/domain';
import { tracingQuestion } from '@icc/domain/letter-shape';
import { exercise, type Shown } from './exercise';
import { wordIn } from './words';

export function fillGaps(prompt: Shown, text: string, missing: string[]) {
  const words = missing.map((word) => wordIn(text, word)).join('|');
  const runs = text.split(new RegExp(`(?<!\\S)(${words})(?![\\p{L}\\p{M}])`, 'u'));
  return exercise('fillBlanks', prompt, blanksFrom(alternating(runs)));
}

export const completeTable = (
  prompt: Shown,
  headers: [Localised, Localised],
  rows: [given: string, missing: string][],
) => exercise('tableCompletion', prompt, tableFrom(headers, rows.map(alternating)));

export const dictate = (audio: AudioRef, text: string) =>
  exercise(
    'dictation',
    {},
    {
      question: { audio },
      key: { rules: DEFAULT_TEXT_RULES, fields: [{ id: DICTATION_FIELD, accepted: [text] }] },
    },
  );

export const writeAnswer = (prompt: Shown, modelAnswer: string) =>
  exercise('writtenAnswer', prompt, { question: {}, key: { modelAnswer } });

export const giveNumber = (value: number, prompt: Shown) =>
  exercise('numeric', prompt, { question: { unit: {} }, key: { value, tolerance: 0 } });

export const trace = (letter: string, form: LetterForm = 'isolated') =>
  exercise('tracing', {}, { question: tracingQuestion(letter, form), key: {} });

export const addVowels = (prompt: Shown, vowelled: string) =>
  exercise('vowelling', prompt, vowellingFrom(vowelled, 'all'));
