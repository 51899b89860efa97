export const FATHATAN = '\u064b';
export const DAMMATAN = '\u064c';
export const KASRATAN = '\u064d';
export const FATHA = '\u064e';
export const DAMMA = '\u064f';
export const KASRA = '\u0650';
export const SHADDA = '\u0651';
export const SUKUN = '\u0652';

export const DAGGER_ALEF = '\u0670';
export const SMALL_WAW = '\u06e5';
export const SMALL_YA = '\u06e6';
export const SMALL_NUN = '\u06e8';

/** The mushaf's hamza that floats between two letters. Unicode gives it no letter of its own. */
export const SEATLESS_HAMZA = '\u0674';

/** At the end of a word, Urdu and Persian keyboards have this one letter for both ي and ى. */
export const URDU_YA = '\u06cc';

const HARAKAT = /[\u064b-\u0652\u0670]/g;

export function withoutHarakat(text: string): string {
  return text.replace(HARAKAT, '');
}
