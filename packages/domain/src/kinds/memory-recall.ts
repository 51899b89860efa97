import type { InferType } from 'yup';
import { hasArabic, splitWords } from '../arabic';
import { problemsWhere } from '../content/problems';
import { LIMITS } from '../limits';
import { shuffled, type Random } from '../random';
import { integer, list, record, text } from '../validation/fields';
import { defineKind, type Content } from './kind';
import { partByPart, verdictOf } from './markers/tally';
import { bareWords } from './markers/words';
import { dealQuartets, QUARTET } from './parts/quartets';

const schemas = {
  question: record({
    opening: text(LIMITS.prompt),
    steps: list(record({ options: list(text(LIMITS.prompt), QUARTET) }), LIMITS.recallSteps),
  }),
  /** The whole passage, and how many of its first words the student is shown. */
  key: record({ text: text(LIMITS.prompt), openingWords: integer(0, LIMITS.words) }),
  /** The first choice at each step. A step's index is the id of its part. */
  answer: record({ words: list(text(LIMITS.prompt), LIMITS.recallSteps) }),
};

type Key = InferType<typeof schemas.key>;

/** The right option of each step. */
export const recallWords = (key: Key): string[] => bareWords(key.text).slice(key.openingWords);

export function memoryRecallFrom(
  key: Key,
  random: Random = Math.random,
): Content<InferType<typeof schemas.question>, Key> {
  const words = recallWords(key).slice(0, LIMITS.recallSteps);
  const quartets = dealQuartets(words, random);
  const steps = words.map((word) => ({
    options: shuffled(quartets.find((quartet) => quartet.includes(word)) ?? [], random),
  }));
  const opening = splitWords(key.text).slice(0, key.openingWords).join(' ');
  return { question: { opening, steps }, key };
}

export const memoryRecall = defineKind(schemas, {
  needsPrompt: false,
  blank: () => memoryRecallFrom({ text: '', openingWords: 1 }),

  problems({ key }) {
    const steps = recallWords(key).length;
    return problemsWhere({
      tooFewWords: steps === 0,
      notArabic: steps > 0 && !hasArabic(key.text),
      tooLong: steps > LIMITS.recallSteps,
    });
  },

  disguise: ({ key }, random) => memoryRecallFrom(key, random),
  isComplete: ({ steps }, { words }) => words.length >= steps.length,

  mark: ({ key }, { words }) =>
    partByPart(
      recallWords(key).map((right, step) => ({
        id: String(step),
        verdict: verdictOf(words[step] === right),
      })),
    ),

  solution: ({ key }) => ({ words: recallWords(key) }),
  summarise: (_question, { words }) => words.join(' '),
});
