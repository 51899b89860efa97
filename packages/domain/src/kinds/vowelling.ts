import type { InferType } from 'yup';
import { problemsWhere } from '../content/problems';
import { harakatOf, toggleHaraka } from '../letters';
import { letterText, settleTanwin } from '../letters/split-letters';
import { LIMITS } from '../limits';
import { remembering } from '../remembering';
import { integer, itemId, list, oneOf, record, text } from '../validation/fields';
import { defineKind, type Content, type PartMark } from './kind';
import { partByPart, verdictOf } from './markers/tally';
import { numberedWords, unvowel, VOWELLING_SCOPES, takesHarakat } from './parts/unvowel';

const schemas = {
  question: record({
    scope: oneOf(VOWELLING_SCOPES),
    /** The text with only the signs that the student is given. */
    text: text(LIMITS.prompt),
    /** The letters to vowel, where the scope is `endings`. */
    endings: list(integer(0, LIMITS.prompt), LIMITS.words),
  }),
  key: record({ text: text(LIMITS.prompt) }),
  /** A letter's id, which also names its part, is its place among all the letters. */
  answer: record({ letters: list(record({ id: itemId(), harakat: text(2) }), LIMITS.prompt) }),
};

type Question = InferType<typeof schemas.question>;
type Answer = InferType<typeof schemas.answer>;

export interface VowellingLetter {
  id: string;
  /** The letter alone, to which a palette can add each sign. */
  seat: string;
  /** The letter with the harakat that were given and placed. */
  text: string;
  /** The harakat that the student has placed. */
  placed: string;
  isOpen: boolean;
}

export interface VowellingWord {
  /** The whole word as it now reads, to be drawn in one piece so that it joins. */
  text: string;
  letters: VowellingLetter[];
}

const wordsOf = remembering(numberedWords);

const keysByScope = {
  all: remembering((vowelled) => unvowel(vowelled, 'all')),
  endings: remembering((vowelled) => unvowel(vowelled, 'endings')),
};

export function vowellingFrom(
  vowelled: string,
  scope: Question['scope'],
): Content<Question, { text: string }> {
  const { given, asked } = unvowel(vowelled, scope);
  const endings = scope === 'endings' ? asked.map(({ id }) => Number(id)) : [];
  return { question: { scope, text: given, endings }, key: { text: vowelled } };
}

export function vowellingWords(question: Question, answer: Answer | null): VowellingWord[] {
  const placedOn = new Map(answer?.letters.map(({ id, harakat }) => [id, harakatOf(harakat)]));
  const endings = new Set(question.endings.map(String));

  return wordsOf(question.text).map(({ opening, letters: bare }) => {
    const letters = bare.map((letter) => {
      const isOpen = question.scope === 'all' ? takesHarakat(letter) : endings.has(letter.id);
      const placed = isOpen ? (placedOn.get(letter.id) ?? '').replace(letter.harakat, '') : '';
      const harakat = harakatOf(letter.harakat + placed);
      return Object.assign({}, letter, { harakat, text: letter.seat + harakat, placed, isOpen });
    });
    return { text: opening + letters.map(letterText).join(''), letters };
  });
}

/** The answer after a tap on one of `HARAKAT`. A null sign clears the letter. */
export function placeHaraka(answer: Answer | null, id: string, sign: string | null): Answer {
  const letters = answer?.letters ?? [];
  const before = letters.find((letter) => letter.id === id)?.harakat ?? '';
  const harakat = sign === null ? '' : toggleHaraka(before, sign);
  const others = letters.filter((letter) => letter.id !== id);
  return { letters: harakat ? [...others, { id, harakat }] : others };
}

/** The letters that the student may vowel, each with the harakat that they placed. */
const openLetters = (question: Question, answer: Answer) =>
  vowellingWords(question, answer).flatMap(({ letters }) => {
    const open = letters.flatMap((letter) =>
      letter.isOpen ? { ...letter, harakat: letter.placed } : [],
    );
    return letters.slice(-2).every(({ isOpen }) => isOpen) ? settleTanwin(open) : open;
  });

export const vowelling = defineKind(schemas, {
  needsPrompt: false,
  blank: () => vowellingFrom('', 'all'),

  problems({ question, key }) {
    const noText = key.text.trim() === '';
    const noHarakat = !noText && unvowel(key.text, question.scope).asked.length === 0;
    return problemsWhere({ noText, noHarakat });
  },

  // Which letters stay bare is part of the answer, so only endings can be counted.
  isComplete(question, answer) {
    const areVowelled = openLetters(question, answer).map(({ harakat }) => harakat !== '');
    return question.scope === 'all' ? areVowelled.some(Boolean) : areVowelled.every(Boolean);
  },

  mark({ question, key }, answer) {
    const { asked, implied } = keysByScope[question.scope](key.text);
    const rightOn = new Map(asked.map(({ id, harakat }) => [id, harakat]));
    return partByPart(
      openLetters(question, answer).flatMap(({ id, harakat: placed }): PartMark[] => {
        const right = rightOn.get(id);
        if (!right && (!placed || implied.get(id)?.includes(placed))) return [];
        return [{ id, verdict: placed ? verdictOf(placed === right) : 'missed' }];
      }),
    );
  },

  solution: ({ question, key }) => ({ letters: unvowel(key.text, question.scope).asked }),

  summarise: (question, answer) =>
    vowellingWords(question, answer)
      .map((word) => word.text)
      .join(' '),
});
