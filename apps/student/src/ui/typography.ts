import type { Language } from '@icc/domain';
import { FONTS, type Theme, fontThatDraws } from '@icc/theme';
import { createContext, use } from 'react';
import { usePreferences } from '../device/preferences';
import { CORRECTIONS } from './font-fit';
import { MostTextScale, useTextScale } from './text-scale';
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
  /** What is large already grows less with the device's text size, so that its words stay whole. */
  mostScale?: number;
}

const FACES = {
  display: { font: 'heading', size: [28, 28], leading: [1.3, 1.6], isBold: true, mostScale: 1.4 },
  title: { font: 'heading', size: [22, 22], leading: [1.3, 1.6], isBold: true, mostScale: 1.65 },
  heading: { font: 'heading', size: [18, 18], leading: [1.3, 1.6], isBold: true, mostScale: 1.9 },
  body: { font: 'body', size: [16, 18], leading: [1.5, 1.8] },
  label: { font: 'body', size: [16, 17], leading: [1.4, 1.7], isBold: true },
  caption: { font: 'body', size: [14, 15], leading: [1.45, 1.7] },
  arabic: { font: 'arabic', size: [24, 24], tabletSize: 26, mostScale: 1.75 },
  quran: { font: 'quran', size: [28, 28], tabletSize: 34, mostScale: 1.6 },
  letter: { font: 'letter', size: [96, 96], mostScale: 1.2 },
} satisfies Record<string, Face>;

export type TextVariant = keyof typeof FACES;

const faceOf = (variant: TextVariant): Face => FACES[variant];

export const isArabicVariant = (variant: TextVariant) => !faceOf(variant).leading;

interface TypeOptions {
  isArabic: boolean;
  words?: string;
  bold?: boolean;
  size?: number;
  mostScale?: number | null;
}

/**
 * The font, size and line height of a variant, for the script that it is set in. They include the
 * device's text size, so whatever takes them turns `allowFontScaling` off. Left to themselves,
 * browsers would enlarge nothing, and Android would limit a font's growth but not its line's.
 */
export function useTypeStyle(variant: TextVariant, options: TypeOptions) {
  const { isArabic, words = '', bold, size } = options;
  const face = faceOf(variant);
  const script = isArabic ? 1 : 0;
  const language = use(InterfaceLanguage);
  const chosen = useTheme().fonts[face.font];
  const font = isArabic ? fontThatDraws(words, chosen, language) : chosen;
  const fontFamily = useFont(font, (bold ?? face.isBold) ? 'bold' : 'regular');
  const tabletSize = useIsTablet() ? face.tabletSize : undefined;
  const quranScale = usePreferences((held) => (variant === 'quran' ? held.quranScale : 1));

  const { arabicScale = 1, drop = 0 } = (face.leading && fontFamily && CORRECTIONS[font]) || {};
  const mostScale = options.mostScale ?? face.mostScale ?? Infinity;
  const textScale = Math.min(useTextScale(), use(MostTextScale), mostScale);
  const scale = textScale * quranScale * (isArabic ? arabicScale : 1);
  const fontSize = Math.round((size ?? tabletSize ?? face.size[script]) * scale);
  const leading = face.leading?.[script] ?? FONTS[font].vowelledLineHeight;
  return {
    fontFamily,
    fontSize,
    lineHeight: Math.round(fontSize * leading),
    top: Math.round(fontSize * drop),
  };
}
