import { mixed } from 'yup';
import { problemsWhere } from '../content/problems';
import { ALPHABET, glyphText, LETTER_FORMS } from '../letters';
import { LIMITS } from '../limits';
import { isStroke, passesTrace, type Stroke } from '../tracing';
import { isCentreLine, isOnePoint } from '../tracing/stroke';
import { list, oneOf, record, text } from '../validation/fields';
import { defineKind } from './kind';
import { allOrNothing, verdictOf } from './markers/tally';

// One test for a whole stroke, since a schema for each number would cost more than the marking.
const strokes = list(mixed<Stroke>().required().test('stroke', isStroke), LIMITS.strokes);

// No letter has more dots, and marking tries every pairing of dots with taps.
const shapeSchema = record({
  strokes: list(mixed<Stroke>().required().test('stroke', isCentreLine), 6),
  dots: list(mixed<Stroke>().required().test('stroke', isOnePoint), 3),
});

/** The one part is named `letter`. */
export const tracing = defineKind(
  {
    question: record({
      letter: text(1),
      form: oneOf(LETTER_FORMS),
      /** It comes with the exercise, so that the student app needs no letters of its own. */
      shape: shapeSchema,
      /** The teacher's own trace, which the app replays. It plays no part in the marking. */
      model: strokes,
    }),
    key: record({}),
    answer: record({ strokes }),
  },
  {
    needsPrompt: false,
    blank: () => ({
      question: { letter: '', form: 'isolated', shape: { strokes: [], dots: [] }, model: [] },
      key: {},
    }),
    problems: ({ question: { letter, shape } }) =>
      problemsWhere({ noLetter: !ALPHABET.includes(letter) || shape.strokes.length === 0 }),
    isComplete: (_question, answer) => answer.strokes.length > 0,

    mark({ question }, answer) {
      const passes = passesTrace(question.shape, answer.strokes);
      return allOrNothing([{ id: 'letter', verdict: verdictOf(passes) }]);
    },

    solution: ({ question: { shape } }) => ({ strokes: [...shape.strokes, ...shape.dots] }),

    summarise: glyphText,
  },
);
