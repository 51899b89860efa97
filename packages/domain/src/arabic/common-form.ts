import { toWesternDigits } from './digits';
import { DAMMATAN, FATHATAN, KASRATAN, SEATLESS_HAMZA, SMALL_YA, SUKUN } from './signs';

type Change = readonly [find: RegExp, write: string];

/** Basic Arabic letters, harakat, and English letters: text that none of the signs below touch. */
const KEYBOARD_TEXT = /^[\u064b-\u0652\u0621-\u063a\u0641-\u064a a-z]*$/i;

const BEFORE_COMPOSING: Change[] = [
  // Invisible marks, and every kind of apostrophe.
  [/[\ufe00-\ufe0f\p{Cf}'`\u00b4\u02b9-\u02bf\u2018\u2019\u2032]|\u034f/gu, ''],
  // Sorting a pile of marks takes quadratic time, and no letter carries this many.
  [/(\p{M}{8})\p{M}+/gu, '$1'],
  // NFKC leaves the basmala whole, and PDFs put the alef of Allah outside its ligature.
  [/\ufdfd/g, ' بسم الله الرحمن الرحيم '],
  [/[\u0627\ufe8d]\ufdf2/g, '\ufdf2'],
  [/[\ufdfa\ufdfb]/g, ' $& '],
  // Open tanwin in the King Fahd encoding, and tanwin drawn as one vowel and a small mim.
  [/\u0657|\u064e(?=[\u0651-\u0655]?[\u06e2\u06ed])/g, FATHATAN],
  [/\u065e|\u064f(?=[\u0651-\u0655]?[\u06e2\u06ed])/g, DAMMATAN],
  [/\u0656|\u0650(?=[\u0651-\u0655]?[\u06e2\u06ed])/g, KASRATAN],
  [/\u08f0/g, FATHATAN],
  [/\u08f1/g, DAMMATAN],
  [/\u08f2/g, KASRATAN],
  // One encoding's sukun is the other's silent zero, so the spelling rules tell them apart by place.
  [/[\u06df-\u06e1]/g, SUKUN],
  // A small ya or a hamza on a tatweel is a letter, and the harakat on that tatweel are its own.
  [/(?:\u0640([\u064b-\u0652]*))?\u06e7/g, `${SMALL_YA}$1`],
  [/\u0640([\u064b-\u0652\u0670]*)[\u0654-\u0655]/g, `${SEATLESS_HAMZA}$1`],
  [/[ىي\u06cc]([\u064b-\u0652]*)[\u0654-\u0655]/g, 'ئ$1'],
  [/و([\u064b-\u0652]*)\u0655/g, 'ؤ$1'],
  // Tatweel, honorifics, and signs of pause and recitation.
  [/[\u0610-\u061a\u0658-\u065f\u06d6-\u06e4\u06e9-\u06ed\u08ca-\u08ff\u0640]/g, ''],
];

const AFTER_COMPOSING: Change[] = [
  [/أ\u064e?\u0653/g, 'آ'],
  [/\u0653/g, ''],
  [/[\u06a9\u06aa]/g, 'ك'],
  [/\u06c3/g, 'ة'],
  [/i\u0307/g, 'i'],
  [/œ/g, 'oe'],
  [/æ/g, 'ae'],
  [/\u2212/g, '-'],
  [/\u2044/g, '/'],
  [/\u066a/g, '%'],
  [/\u066c/g, ''],
];

/** NFKC puts a space before the presentation form of a haraka, which would cut its word in two. */
const SPACED_HARAKAT = /[\ufc5e-\ufc63\ufe70-\ufe7f]/g;

const TANWIN_ON_ALEF = /\u064e?(\u0651?)([اى\u06cc])\u064b(?!\u0651?ا)/g;

/** Keyboards have one key for لا, so the harakat of its lam often land on its alef. */
const HARAKAT_ON_LAM_ALEF = /ل(\u0651?)ا((?:\u064b|\u064e)?)(\u0651?)/g;

function change(text: string, changes: Change[]): string {
  return changes.reduce((changed, [find, write]) => changed.replace(find, write), text);
}

function unify(text: string): string {
  const unspaced = text.replace(SPACED_HARAKAT, (form) => form.normalize('NFKC').trim());
  const composed = change(unspaced, BEFORE_COMPOSING).normalize('NFKC').toLowerCase();
  return toWesternDigits(change(composed, AFTER_COMPOSING));
}

/**
 * Removes the differences that never count, such as encodings, keyboards and ornaments.
 * In the result each letter is followed by its vowel, then its shadda, then its dagger alef.
 */
export function toCommonForm(text: string): string {
  const unified = KEYBOARD_TEXT.test(text) ? text.normalize('NFC').toLowerCase() : unify(text);
  return unified
    .replace(HARAKAT_ON_LAM_ALEF, 'ل$2$1$3ا')
    .replace(TANWIN_ON_ALEF, `${FATHATAN}$1$2`);
}
