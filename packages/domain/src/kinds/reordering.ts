import type { InferType } from 'yup';
import { hasArabic } from '../arabic';
import { isEmptyCue, itemSchema } from '../content/cue';
import { problemsWhere } from '../content/problems';
import { LIMITS } from '../limits';
import { newItemId, shuffled, type Random } from '../random';
import { list, oneOf, record, text } from '../validation/fields';
import { defineKind, type Content } from './kind';
import { withFreshIds } from './markers/disguise';
import { areTwins, labelOf } from './markers/items';
import { markPositions, tileOrder, tilesIn } from './markers/positions';
import { bareWords } from './markers/words';

const schemas = {
  question: record({
    /** The words of a sentence run along a line, and the steps of a list run down the page. */
    layout: oneOf(['sentence', 'list']),
    tiles: list(itemSchema, LIMITS.tiles),
  }),
  /** `sentence` is as the teacher typed it, and empty for a list. */
  key: record({ order: tileOrder, sentence: text(LIMITS.prompt) }),
  answer: record({ order: tileOrder }),
};

type Reordering = Content<InferType<typeof schemas.question>, InferType<typeof schemas.key>>;

/** The tiles carry no punctuation, since a full stop would say which comes last. */
export function reorderingFrom(sentence: string, random: Random = Math.random): Reordering {
  const tiles = bareWords(sentence)
    .slice(0, LIMITS.tiles)
    .map((word) => ({
      id: newItemId(random),
      text: hasArabic(word) ? { ar: word } : { en: word },
    }));
  return {
    question: { layout: 'sentence', tiles },
    key: { order: tiles.map(({ id }) => id), sentence },
  };
}

export const reordering = defineKind(schemas, {
  needsPrompt: false,
  blank: () => reorderingFrom(''),

  problems: ({ question: { layout, tiles }, key }) =>
    problemsWhere({
      tooFewWords: layout === 'sentence' && tiles.length < 2,
      tooFewItems: layout === 'list' && tiles.length < 2,
      tooLong: layout === 'sentence' && bareWords(key.sentence).length > LIMITS.tiles,
      emptyItem: tiles.some(isEmptyCue),
      unplacedItem: tilesIn(tiles, key.order).length < tiles.length,
    }),

  disguise({ question, key }, random) {
    const { items: tiles, rename } = withFreshIds(shuffled(question.tiles, random), random);
    return { question: { ...question, tiles }, key: { ...key, order: key.order.map(rename) } };
  },

  isComplete: ({ tiles }, { order }) => tilesIn(tiles, order).length === tiles.length,

  mark: ({ question: { tiles }, key }, { order }) =>
    markPositions(tilesIn(tiles, key.order), tilesIn(tiles, order), areTwins),

  solution: ({ key }) => ({ order: key.order }),

  summarise: ({ layout, tiles }, { order }, reader) =>
    order.map((id) => labelOf(tiles, id, reader)).join(layout === 'sentence' ? ' ' : ' · '),
});
