import type { InferType } from 'yup';
import { splitWords } from '../arabic';
import { problemsWhere } from '../content/problems';
import { formsOf, glyphText, LETTER_FORMS, lookAlikes, spell, type Glyph } from '../letters';
import { LIMITS } from '../limits';
import { newItemId, randomBetween, shuffled, type Random } from '../random';
import { itemId, list, oneOf, record, text } from '../validation/fields';
import { defineKind, type Content } from './kind';
import { markPositions, tileOrder, tilesIn } from './markers/positions';

const MOST_LETTERS = LIMITS.tiles - LIMITS.choices;

const schemas = {
  /** A tile's text is one letter in one form. */
  question: record({ tiles: list(record({ id: itemId(), text: text(4) }), LIMITS.tiles) }),
  key: record({
    word: text(LIMITS.tile),
    decoys: list(record({ letter: text(2).required(), form: oneOf(LETTER_FORMS) }), LIMITS.choices),
  }),
  answer: record({ order: tileOrder }),
};

type Question = InferType<typeof schemas.question>;
type Key = InferType<typeof schemas.key>;

/** Fonts draw a lone ه like its initial form. Its presentation form keeps the round shape. */
const tileText = (glyph: Glyph) => glyphText(glyph).replace(/^ه$/, '\ufee9');

/** Wrong forms of the word's letters, and their look-alikes. Their number hides its length. */
export function suggestDecoys(word: string, random: Random = Math.random): Glyph[] {
  const glyphs = spell(word);
  const candidates = glyphs.flatMap(({ letter, form }) => [
    ...formsOf(letter).map((other) => ({ letter, form: other })),
    ...lookAlikes(letter).map((other) => ({ letter: other, form })),
  ]);
  const distinct = new Map(candidates.map((glyph) => [glyphText(glyph), glyph]));
  for (const glyph of glyphs) distinct.delete(glyphText(glyph));
  return shuffled([...distinct.values()], random).slice(0, randomBetween(2, 5, random));
}

export function wordBuildingFrom(key: Key, random: Random = Math.random): Content<Question, Key> {
  const glyphs = shuffled([...spell(key.word).slice(0, MOST_LETTERS), ...key.decoys], random);
  const tiles = glyphs.map((glyph) => ({ id: newItemId(random), text: tileText(glyph) }));
  return { question: { tiles }, key };
}

/** The tiles as one text. Forms that fit each other join, and those that don't stay apart. */
export const builtWord = ({ tiles }: Question, answer: { order: string[] } | null): string =>
  tilesIn(tiles, answer?.order ?? [])
    .map((tile) => tile.text)
    .join('\u200c')
    .replaceAll('ـ\u200cـ', '');

export const wordBuilding = defineKind(schemas, {
  needsPrompt: true,
  blank: () => wordBuildingFrom({ word: '', decoys: [] }),

  problems({ key: { word } }) {
    const [words, letters] = [splitWords(word).length, spell(word).length];
    return problemsWhere({
      noText: words === 0,
      notArabic: words > 0 && letters === 0,
      notOneWord: words > 1,
      tooLong: letters > MOST_LETTERS,
    });
  },

  disguise: ({ key }, random) => wordBuildingFrom(key, random),
  isComplete: (_question, { order }) => order.length > 0,

  mark: ({ question, key }, { order }) =>
    markPositions(
      spell(key.word).map(tileText),
      tilesIn(question.tiles, order),
      (tile, wanted) => tile.text === wanted,
    ),

  solution({ question: { tiles }, key }) {
    const order: string[] = [];
    for (const wanted of spell(key.word).map(tileText)) {
      const next = tiles.find((tile) => tile.text === wanted && !order.includes(tile.id));
      if (next) order.push(next.id);
    }
    return { order };
  },

  summarise: builtWord,
});
