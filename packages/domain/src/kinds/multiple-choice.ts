import { isEmptyCue, itemSchema, newItem } from '../content/cue';
import { problemsWhere } from '../content/problems';
import { LIMITS } from '../limits';
import { shuffled } from '../random';
import { flag, itemId, list, record } from '../validation/fields';
import { defineKind } from './kind';
import { markChoices } from './markers/choice';
import { withFreshIds } from './markers/disguise';
import { hasTwins, labelOf } from './markers/items';
import { allOrNothing } from './markers/tally';

const choiceIds = record({ choiceIds: list(itemId(), LIMITS.choices) });

export const multipleChoice = defineKind(
  {
    question: record({
      choices: list(itemSchema, LIMITS.choices),
      several: flag(),
      /** For choices such as "both of these". Otherwise they are shuffled on publishing. */
      keepOrder: flag(),
    }),
    key: choiceIds,
    answer: choiceIds,
  },
  {
    needsPrompt: true,

    blank: () => ({
      question: { choices: [newItem(), newItem()], several: false, keepOrder: false },
      key: { choiceIds: [] },
    }),

    problems({ question: { choices, several }, key }) {
      const written = choices.filter((choice) => !isEmptyCue(choice));
      const isOffered = (id: string) => choices.some((choice) => choice.id === id);
      return problemsWhere({
        tooFewChoices: choices.length < 2,
        emptyChoice: written.length < choices.length,
        sameChoices: hasTwins(written),
        noRightAnswer: key.choiceIds.length === 0 || !key.choiceIds.every(isOffered),
        severalRightAnswers: !several && key.choiceIds.length > 1,
      });
    },

    disguise({ question, key }, random) {
      const ordered = question.keepOrder ? question.choices : shuffled(question.choices, random);
      const { items: choices, rename } = withFreshIds(ordered, random);
      return { question: { ...question, choices }, key: { choiceIds: key.choiceIds.map(rename) } };
    },

    isComplete: (_question, answer) => answer.choiceIds.length > 0,
    mark: ({ key }, answer) => allOrNothing(markChoices(key.choiceIds, answer.choiceIds)),
    solution: ({ key }) => key,

    summarise: ({ choices }, answer, reader) =>
      choices
        .filter(({ id }) => answer.choiceIds.includes(id))
        .map(({ id }) => labelOf(choices, id, reader))
        .join(' · '),
  },
);
