import Fraction from 'fraction.js';
import { number } from 'yup';
import { localise, localisedText } from '../content/localised';
import { problemsWhere } from '../content/problems';
import { LIMITS } from '../limits';
import { matchesNumber, readNumber } from '../numbers';
import { record, text } from '../validation/fields';
import { defineKind } from './kind';
import { allOrNothing, verdictOf } from './markers/tally';

const amount = number().required().min(-Number.MAX_SAFE_INTEGER).max(Number.MAX_SAFE_INTEGER);

/** JavaScript writes a small number with an exponent, which no student could type. */
function inFull(value: number): string {
  const [digits = '', places = '0'] = String(value).split('e-');
  return new Fraction(digits).div(`1${'0'.repeat(Number(places))}`).toString(LIMITS.tile / 2);
}

/** The one part is named `number`. */
export const numeric = defineKind(
  {
    question: record({ unit: localisedText(LIMITS.tile) }),
    key: record({ value: amount.nullable(), tolerance: amount.min(0) }),
    answer: record({ text: text(LIMITS.tile) }),
  },
  {
    needsPrompt: true,
    blank: () => ({ question: { unit: {} }, key: { value: null, tolerance: 0 } }),
    problems: ({ key }) => problemsWhere({ noRightAnswer: key.value === null }),
    isComplete: (_question, answer) => readNumber(answer.text).status === 'number',

    mark({ key: { value, tolerance } }, answer) {
      const isRight = value !== null && matchesNumber(value, tolerance, answer.text);
      return allOrNothing([{ id: 'number', verdict: verdictOf(isRight) }]);
    },

    solution: ({ key }) => ({ text: key.value === null ? '' : inFull(key.value) }),
    summarise: ({ unit }, answer, reader) =>
      `${answer.text.trim()} ${localise(unit, reader)}`.trim(),
  },
);
