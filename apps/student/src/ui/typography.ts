import type { Language } from '@icc/domain';
import { FONTS, type Theme, fontThatDraws } from '@icc/theme';
import { createContext, use } from 'react';
import { usePreferences } from '../device/preferences';
import { CORRECTIONS } from './font-fit';
import { useTheme } from './theme';
import { useFont } from './use-font';
import { useIsTablet } from './use-is-tablet';

/** Cheaper for every text to read than a subscription to i18next. */
export const InterfaceLanguage = createContext<Language>('en');

type ByScript = [latin: number, arabic: number];

interface Face {
  font: keyof Theme['fonts'];
  size: ByScript;
  tabletSize?: number;
  /** Left out for vowelled Arabic, where it depends on the font. */
  leading?: ByScript;
  isBold?: boolean;
}

const FACES = {
  display: { font: 'heading', size: [28, 28], leading: [1.3, 1.6], isBold: true },
  title: { font: 'heading', size: [22, 22], leading: [1.3, 1.6], isBold: true },
  heading: { font: 'heading', size: [18, 18], leading: [1.3, 1.6], isBold: true },
  body: { font: 'body', size: [16, 18], leading: [1.5, 1.8] },
  label: { font: 'body', size: [16, 17], leading: [1.4, 1.7], isBold: true },
  caption: { font: 'body', size: [14, 15], leading: [1.45, 1.7] },
  arabic: { font: 'arabic', size: [24, 24], tabletSize: 26 },
  quran: { font: 'quran', size: [28, 28], tabletSize: 34 },
  letter: { font: 'letter', size: [96, 96] },
} satisfies Record<string, Face>;

export type TextVariant = keyof typeof FACES;

export const isArabicVariant = (variant: TextVariant) => !('leading' in FACES[variant]);

interface TypeOptions {
  isArabic: boolean;
  words?: string;
  bold?: boolean;
  size?: number;
}

/** The font, size and line height of a variant, for the script that it is set in. */
export function useTypeStyle(variant: TextVariant, options: TypeOptions) {
  const { isArabic, words = '', bold, size } = options;
  const face: Face = FACES[variant];
  const script = isArabic ? 1 : 0;
  const language = use(InterfaceLanguage);
  const chosen = useTheme().fonts[face.font];
  const font = isArabic ? fontThatDraws(words, chosen, language) : chosen;
  const fontFamily = useFont(font, (bold ?? face.isBold) ? 'bold' : 'regular');
  const tabletSize = useIsTablet() ? face.tabletSize : undefined;
  const quranScale = usePreferences((held) => (variant === 'quran' ? held.quranScale : 1));

  const { arabicScale = 1, drop = 0 } = (face.leading && fontFamily && CORRECTIONS[font]) || {};
  const scale = quranScale * (isArabic ? arabicScale : 1);
  const fontSize = Math.round((size ?? tabletSize ?? face.size[script]) * scale);
  const leading = face.leading?.[script] ?? FONTS[font].vowelledLineHeight;
  return {
    fontFamily,
    fontSize,
    lineHeight: Math.round(fontSize * leading),
    top: Math.round(fontSize * drop),
  };
}
