import type { Language } from '@icc/domain';
import { FONTS, NEUTRAL_BRAND, type FontId } from '@icc/theme';

const LACK_URDU: FontId[] = ['readex-pro', 'tajawal'];
const URDU_LETTER = /[\u0679-\u06d3]/;
const QURANIC_SIGN = /[\u0653-\u065f]|\u0670|\u0671|[\u06d6-\u06ed]/;

/**
 * The theme's font, unless it can't draw these Arabic-script words. The system would then fill in
 * single letters from another font, and the words would come apart.
 */
export function fontThatDraws(words: string, chosen: FontId, language: Language): FontId {
  const lacksLetters = LACK_URDU.includes(chosen) && (language === 'ur' || URDU_LETTER.test(words));
  const lacksSigns = !FONTS[chosen].hasEverySign && QURANIC_SIGN.test(words);
  return lacksLetters || lacksSigns ? NEUTRAL_BRAND.fontBody : chosen;
}

interface Correction {
  /** For book faces, whose Arabic is small for its size. */
  arabicScale?: number;
  /** In ems, for a face that rides high in its line. */
  drop?: number;
}

/** What it takes for a font to sit like the others in buttons, tabs and titles. */
export const CORRECTIONS: Partial<Record<FontId, Correction>> = {
  amiri: { arabicScale: 1.15 },
  'scheherazade-new': { arabicScale: 1.1 },
  tajawal: { drop: 0.13 },
};
