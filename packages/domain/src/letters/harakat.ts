import { DAMMA, DAMMATAN, FATHA, FATHATAN, KASRA, KASRATAN, SHADDA, SUKUN } from '../arabic/signs';

/** The signs that a student places, in the order in which a Qaida teaches them. */
export const HARAKAT = [
  { name: 'fatha', sign: FATHA },
  { name: 'kasra', sign: KASRA },
  { name: 'damma', sign: DAMMA },
  { name: 'fathatan', sign: FATHATAN },
  { name: 'kasratan', sign: KASRATAN },
  { name: 'dammatan', sign: DAMMATAN },
  { name: 'sukun', sign: SUKUN },
  { name: 'shadda', sign: SHADDA },
] as const;
export type Haraka = (typeof HARAKAT)[number];

/** What one letter can carry of these signs: a shadda, then the vowel that was written last. */
export function harakatOf(signs: string): string {
  const vowel = signs.match(/[\u064b-\u0650\u0652]/g)?.at(-1) ?? '';
  return signs.includes(SHADDA) ? SHADDA + vowel : vowel;
}

/** A vowel replaces the one before it, and a sign that is already there comes off. */
export const toggleHaraka = (harakat: string, sign: string): string =>
  harakatOf(harakat.includes(sign) ? harakat.replace(sign, '') : harakat + sign);
