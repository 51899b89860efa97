import { FATHATAN, harakatOf } from './harakat';

export interface WrittenLetter {
  /** The letter, with a hamza or small letter that its harakat sit on. */
  seat: string;
  harakat: string;
  /** What follows up to the next letter: a dagger alef, a madd or pause sign, punctuation. */
  rest: string;
}

const SEAT =
  /([\u0621-\u063a\u0641-\u064a\u0671-\u06d3]|ـ(?=[\u064b-\u0652]*[\u0654\u0655\u06e7]))/;
const END_OF_SEAT = /[^\u0654\u0655\u06dc\u06e3\u06e7]|$/;

/** A haraka on a small ya, or on a hamza above a dagger alef, isn't the letter's own. */
const OWN_HARAKAT = /(?<!\u06e6|\u0670\u0654)[\u064b-\u0652]/g;

const KING_FAHD_SIGNS: Record<string, string> = {
  '\u06e1': '\u0652',
  '\u0652': '\u06df',
  '\u0657': '\u064b',
  '\u065e': '\u064c',
  '\u0656': '\u064d',
};

/** The King Fahd Complex gives sukun, the silent zero and open tanwin code points of its own. */
export const withStandardSigns = (text: string): string =>
  /[\u06e1\u065e]/.test(text)
    ? text.replace(/\p{M}/gu, (sign) => KING_FAHD_SIGNS[sign] ?? sign)
    : text;

function readLetter(letter: string, signs: string): WrittenLetter {
  const others = signs.replace(OWN_HARAKAT, '');
  const seatLength = others.search(END_OF_SEAT);
  return {
    seat: letter + others.slice(0, seatLength),
    harakat: harakatOf(signs.match(OWN_HARAKAT)?.join('') ?? ''),
    rest: others.slice(seatLength),
  };
}

/** A word's letters, and whatever stands before the first. Tanwin moves off a final alef. */
export function splitLetters(word: string): { opening: string; letters: WrittenLetter[] } {
  const settled = word.replace(/(?<=[\p{L}\p{M}])([اى])\u064b/gu, `${FATHATAN}$1`);
  const [opening = '', ...pieces] = settled.split(SEAT);
  const letters = pieces.flatMap((piece, index) =>
    index % 2 === 0 ? readLetter(piece, pieces[index + 1] ?? '') : [],
  );
  return { opening, letters };
}

export const letterText = ({ seat, harakat, rest }: WrittenLetter): string => seat + harakat + rest;
