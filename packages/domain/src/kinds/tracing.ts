import { mixed } from 'yup';
import { problemsWhere } from '../content/problems';
import { ALPHABET, glyphText, LETTER_FORMS } from '../letters';
import { LIMITS } from '../limits';
import { isStroke, letterShape, passesTrace, type Stroke } from '../tracing';
import { list, oneOf, record, text } from '../validation/fields';
import { defineKind } from './kind';
import { allOrNothing, verdictOf } from './markers/tally';

// One test for a whole stroke, since a schema for each number would cost more than the marking.
const strokes = list(mixed<Stroke>().required().test('stroke', isStroke), LIMITS.strokes);

/** The one part is named `letter`. */
export const tracing = defineKind(
  {
    question: record({
      letter: text(1),
      form: oneOf(LETTER_FORMS),
      /** The teacher's own trace, which the app replays. It plays no part in the marking. */
      model: strokes,
    }),
    key: record({}),
    answer: record({ strokes }),
  },
  {
    needsPrompt: false,
    blank: () => ({ question: { letter: '', form: 'isolated', model: [] }, key: {} }),
    problems: ({ question }) => problemsWhere({ noLetter: !ALPHABET.includes(question.letter) }),
    isComplete: (_question, answer) => answer.strokes.length > 0,

    mark({ question: { letter, form } }, answer) {
      const passes = passesTrace(letterShape(letter, form), answer.strokes);
      return allOrNothing([{ id: 'letter', verdict: verdictOf(passes) }]);
    },

    solution({ question: { letter, form } }) {
      const shape = letterShape(letter, form);
      return { strokes: [...shape.strokes, ...shape.dots] };
    },

    summarise: glyphText,
  },
);
