import { URDU_YA } from './signs';

const URDU_FORM = /[\u06be\u06c0-\u06c2\u06cc\u06d2\u06d3\u06d5]/;
const URDU_HA = /[\u06be\u06c1]/;
const ASPIRATED = /[بپتٹجچدڈڑكگ]\u06be/g;
const FINAL_URDU_YA = /[\u06cc\u06d2]$/;

/** Writes the Urdu and Persian forms of ha and ya as Arabic ones, but for a final ya. */
export function toArabicLetters(word: string): string {
  if (!URDU_FORM.test(word)) return word;
  return word
    .replace(/[\u06be\u06c0-\u06c2\u06d5]/g, 'ه')
    .replace(/\u06d3/g, `ئ${URDU_YA}`)
    .replace(/\u06d2/g, URDU_YA)
    .replace(/\u06cc(?=\p{M}*\p{L})/gu, 'ي');
}

/**
 * Urdu tells apart two forms of ha and two of ya: کہا is "said" and کھا is "eat".
 * That counts only between words that were both typed with those forms.
 */
export function differInUrdu(a: string, b: string): boolean {
  if (FINAL_URDU_YA.test(a) && FINAL_URDU_YA.test(b) && a.slice(-1) !== b.slice(-1)) return true;
  if (!URDU_HA.test(a) || !URDU_HA.test(b)) return false;
  return a.match(ASPIRATED)?.join() !== b.match(ASPIRATED)?.join();
}
