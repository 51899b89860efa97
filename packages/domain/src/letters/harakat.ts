/** The signs that a student places, in the order in which a Qaida teaches them. */
export const HARAKAT = [
  { name: 'fatha', sign: '\u064e' },
  { name: 'kasra', sign: '\u0650' },
  { name: 'damma', sign: '\u064f' },
  { name: 'fathatan', sign: '\u064b' },
  { name: 'kasratan', sign: '\u064d' },
  { name: 'dammatan', sign: '\u064c' },
  { name: 'sukun', sign: '\u0652' },
  { name: 'shadda', sign: '\u0651' },
] as const;
export type Haraka = (typeof HARAKAT)[number];

export const FATHATAN = '\u064b';
export const SHADDA = '\u0651';
export const SUKUN = '\u0652';

export const withoutHarakat = (text: string): string => text.replace(/[\u064b-\u0652]/g, '');

/** What one letter can carry of these signs: a shadda, then the vowel that was written last. */
export function harakatOf(signs: string): string {
  const vowel = signs.match(/[\u064b-\u0650\u0652]/g)?.at(-1) ?? '';
  return signs.includes(SHADDA) ? SHADDA + vowel : vowel;
}

/** A vowel replaces the one before it, and a sign that is already there comes off. */
export const toggleHaraka = (harakat: string, sign: string): string =>
  harakatOf(harakat.includes(sign) ? harakat.replace(sign, '') : harakat + sign);
