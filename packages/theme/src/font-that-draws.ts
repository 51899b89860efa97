import { FONTS, type FontId } from './fonts';
import { NEUTRAL_BRAND } from './theme';

const LACK_URDU: FontId[] = ['readex-pro', 'tajawal'];
const URDU_LETTER = /[\u0679-\u06d3]/;
const QURANIC_SIGN = /[\u0653-\u065f]|\u0670|\u0671|[\u06d6-\u06ed]/;

/**
 * The theme's font, unless it can't draw these Arabic-script words. The system would then fill in
 * single letters from another font, and the words would come apart.
 */
export function fontThatDraws(words: string, chosen: FontId, language: string): FontId {
  const lacksLetters = LACK_URDU.includes(chosen) && (language === 'ur' || URDU_LETTER.test(words));
  const lacksSigns = !FONTS[chosen].hasEverySign && QURANIC_SIGN.test(words);
  return lacksLetters || lacksSigns ? NEUTRAL_BRAND.fontBody : chosen;
}
