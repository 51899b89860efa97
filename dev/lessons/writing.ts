import {
  blanksFrom,
  DEFAULT_TEXT_RULES,
  DICTATION_FIELD,
  newItemId,
  vowellingFrom,
} from '@icc/domain';
import type { AudioRef, LetterForm, Localised } from '@icc/domain';
import { exercise, type Shown } from './exercise';
import { wordIn } from './words';

interface Piece {
  id: string;
  text: string;
  isGap: boolean;
}

/** Every second text is a gap. */
const alternating = (texts: string[]): Piece[] =>
  texts
    .map((text, index) => ({ id: newItemId(), text, isGap: index % 2 === 1 }))
    .filter(({ text }) => text !== '');

const shown = ({ id, text, isGap }: Piece) => ({ id, text: isGap ? null : text });

const keyOf = (pieces: Piece[]) => ({
  rules: DEFAULT_TEXT_RULES,
  fields: pieces.filter(({ isGap }) => isGap).map(({ id, text }) => ({ id, accepted: [text] })),
});

export function fillGaps(prompt: Shown, text: string, missing: string[]) {
  const words = missing.map((word) => wordIn(text, word)).join('|');
  const runs = text.split(new RegExp(`(?<!\\S)(${words})(?![\\p{L}\\p{M}])`, 'u'));
  return exercise('fillBlanks', prompt, blanksFrom(runs));
}

export function completeTable(
  prompt: Shown,
  headers: [Localised, Localised],
  rows: [given: string, missing: string][],
) {
  const cells = rows.map(alternating);
  return exercise('tableCompletion', prompt, {
    question: {
      headers: headers.map((text) => ({ id: newItemId(), text })),
      rows: cells.map((row) => ({ id: newItemId(), cells: row.map(shown) })),
    },
    key: keyOf(cells.flat()),
  });
}

export const dictate = (audio: AudioRef, text: string) =>
  exercise(
    'dictation',
    {},
    { question: { audio }, key: keyOf([{ id: DICTATION_FIELD, text, isGap: true }]) },
  );

export const writeAnswer = (prompt: Shown, modelAnswer: string) =>
  exercise('writtenAnswer', prompt, { question: {}, key: { modelAnswer } });

export const giveNumber = (value: number, prompt: Shown) =>
  exercise('numeric', prompt, { question: { unit: {} }, key: { value, tolerance: 0 } });

export const trace = (letter: string, form: LetterForm = 'isolated') =>
  exercise('tracing', {}, { question: { letter, form, model: [] }, key: {} });

export const addVowels = (prompt: Shown, vowelled: string) =>
  exercise('vowelling', prompt, vowellingFrom(vowelled, 'all'));
