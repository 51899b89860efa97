import { formBetween, joinsNext, joinsPrevious, type Glyph } from './forms';

/** The mushaf rests some hamzas on the line, where everyday spelling gives them a tooth. */
const SEATLESS_HAMZA = /ـ\p{M}*\u0654/gu;
const NOT_A_LETTER = /[^\u0621-\u063a\u0641-\u064a\u0671-\u06d3]/g;

/** One word's letters without their signs, each in the form that its neighbours give it. */
export function spell(word: string): Glyph[] {
  const bare = word.normalize('NFKC').replace(SEATLESS_HAMZA, 'ئ').replace(NOT_A_LETTER, '');
  const letters = bare.match(/ل[اأإآٱ]|./g) ?? [];
  const areJoined = (first?: string, second?: string) =>
    first !== undefined && second !== undefined && joinsNext(first) && joinsPrevious(second);

  return letters.map((letter, index) => ({
    letter,
    form: formBetween(areJoined(letters[index - 1], letter), areJoined(letter, letters[index + 1])),
  }));
}
