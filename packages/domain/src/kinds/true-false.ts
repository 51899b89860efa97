import { problemsWhere } from '../content/problems';
import { flag, record } from '../validation/fields';
import { defineKind } from './kind';
import { markChoices } from './markers/choice';
import { allOrNothing } from './markers/tally';

/** The statement is the exercise's prompt. The two parts are named `true` and `false`. */
export const trueFalse = defineKind(
  {
    question: record({}),
    // No default, so that a teacher can't publish a key that they never chose.
    key: record({ value: flag().nullable() }),
    answer: record({ value: flag() }),
  },
  {
    needsPrompt: true,
    blank: () => ({ question: {}, key: { value: null } }),
    problems: ({ key }) => problemsWhere({ noRightAnswer: key.value === null }),
    isComplete: () => true,
    mark: ({ key }, { value }) => allOrNothing(markChoices([String(key.value)], [String(value)])),
    solution: ({ key }) => ({ value: key.value === true }),
    summarise: (_question, { value }) => (value ? '✓' : '✗'),
  },
);
