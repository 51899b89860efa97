import type { Language } from '@icc/domain';
import { fontThatDraws } from '@icc/theme';
import { useInstitute } from '../../../platform';
import { fontFamily } from '../../../ui/theme/fonts';

/** The institute's own, unless they lack letters of this language or these words. */
export function useReportFonts(words: string, language: Language) {
  const { brand } = useInstitute();
  const heading = fontThatDraws(words, brand.fontHeading, language);
  const body = fontThatDraws(words, brand.fontBody, language);
  return { '--icc-font-heading': fontFamily(heading), fontFamily: fontFamily(body) };
}
