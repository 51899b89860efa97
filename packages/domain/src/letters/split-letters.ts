import { DAMMATAN, FATHATAN, KASRATAN, SUKUN } from '../arabic/signs';
import { harakatOf } from './harakat';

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

const VARIANT_SIGNS: Record<string, string> = {
  '\u06e1': SUKUN,
  '\u08f0': FATHATAN,
  '\u08f1': DAMMATAN,
  '\u08f2': KASRATAN,
};

/** The King Fahd Complex writes the silent zero and open tanwin with other signs' code points. */
const KING_FAHD_SIGNS: Record<string, string> = {
  ...VARIANT_SIGNS,
  [SUKUN]: '\u06df',
  '\u0657': FATHATAN,
  '\u065e': DAMMATAN,
  '\u0656': KASRATAN,
};

const isKingFahd = (text: string) =>
  /\u06e1|\u0656|\u0657|\u065e/.test(text) && /[ٱأإ]|\u065e|\u0657[اى]|ا\u0652/.test(text);

/** Writes each haraka as the on-screen keys do. No letter changes. */
export function withStandardSigns(text: string): string {
  const standard = isKingFahd(text) ? KING_FAHD_SIGNS : VARIANT_SIGNS;
  return text.replace(/\p{M}/gu, (sign) => standard[sign] ?? sign);
}

function readLetter(letter: string, signs: string): WrittenLetter {
  const others = signs.replace(OWN_HARAKAT, '');
  const seatLength = others.search(END_OF_SEAT);
  return {
    seat: letter + others.slice(0, seatLength),
    harakat: harakatOf(signs.match(OWN_HARAKAT)?.join('') ?? ''),
    rest: others.slice(seatLength),
  };
}

/** A word's letters, and whatever stands before the first. */
export function splitLetters(word: string): { opening: string; letters: WrittenLetter[] } {
  const [opening = '', ...pieces] = word.split(SEAT);
  const letters = pieces.flatMap((piece, index) =>
    index % 2 === 0 ? readLetter(piece, pieces[index + 1] ?? '') : [],
  );
  return { opening, letters };
}

/** Many books write tanwin on a word's final alef, though it belongs to the letter before. */
export function settleTanwin<Letter extends Omit<WrittenLetter, 'rest'>>(
  letters: Letter[],
): Letter[] {
  const [bearer, alef] = letters.slice(-2);
  const isOnAlef = alef?.harakat === FATHATAN && /^[اى]$/.test(alef.seat);
  if (!bearer || !isOnAlef || !/^\u0651?\u064e?$/.test(bearer.harakat)) return letters;

  const harakat = harakatOf(bearer.harakat + FATHATAN);
  return [...letters.slice(0, -2), { ...bearer, harakat }, { ...alef, harakat: '' }];
}

export const letterText = ({ seat, harakat, rest }: WrittenLetter): string => seat + harakat + rest;
