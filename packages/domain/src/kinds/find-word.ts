import type { InferType } from 'yup';
import { readsTheSame } from '../arabic';
import { problemsWhere } from '../content/problems';
import { LIMITS } from '../limits';
import { list, record, text } from '../validation/fields';
import { defineKind, type Content, type PartMark } from './kind';
import { allOrNothing, verdictOf } from './markers/tally';
import { bareWords, positionAfterEdit, wordPosition } from './markers/words';

const question = record({ text: text(LIMITS.prompt) });
const taps = record({ positions: list(wordPosition, LIMITS.words) });

type Taps = InferType<typeof taps>;
type FindWord = Content<InferType<typeof question>, Taps>;

function wordsAt(passage: string, { positions }: Taps) {
  const chosen = new Set(positions);
  return bareWords(passage).flatMap((word, at) => (chosen.has(at) ? { id: String(at), word } : []));
}

/** Changes the text, and keeps each target on its word. */
export const retypeFindWord = (content: FindWord, typed: string): FindWord => ({
  question: { text: typed },
  key: {
    positions: content.key.positions.flatMap(
      (position) => positionAfterEdit(content.question.text, typed, position) ?? [],
    ),
  },
});

export const findWord = defineKind(
  { question, key: taps, answer: taps },
  {
    needsPrompt: true,
    blank: () => ({ question: { text: '' }, key: { positions: [] } }),

    problems: (content) =>
      problemsWhere({
        tooFewWords: bareWords(content.question.text).length < 2,
        noTarget: wordsAt(content.question.text, content.key).length === 0,
      }),

    isComplete: (_question, { positions }) => positions.length > 0,

    /** A word that reads like a target is never wrong, and stands for one that wasn't tapped. */
    mark(content, answer) {
      const targets = wordsAt(content.question.text, content.key);
      const tapped = wordsAt(content.question.text, answer);
      const countIn = (words: typeof targets, wanted: string) =>
        words.filter(({ word }) => readsTheSame(wanted, word)).length;
      const missed = targets.filter(
        ({ id, word }) =>
          !tapped.some((tap) => tap.id === id) && countIn(tapped, word) < countIn(targets, word),
      );
      return allOrNothing([
        ...tapped.map(({ id, word }) => ({ id, verdict: verdictOf(countIn(targets, word) > 0) })),
        ...missed.map(({ id }): PartMark => ({ id, verdict: 'missed' })),
      ]);
    },

    solution: ({ key }) => key,

    summarise: (shown, answer) =>
      wordsAt(shown.text, answer)
        .map(({ word }) => word)
        .join(' · '),
  },
);
