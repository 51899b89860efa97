import { hasArabic, type Reader } from '@icc/domain';
import { createContext, use } from 'react';
import { fontClasses } from '../ui';

/** The language being written, and the one that it falls back to. */
export const WritingContext = createContext<Reader>({ language: 'en', courseLanguage: 'en' });

export const useWriting = () => use(WritingContext);

export const QuranFontContext = createContext<{
  isQuran: boolean;
  setIsQuran: (isQuran: boolean) => void;
} | null>(null);

/** Gives the class that draws a text as the student will see it. */
export function useContentFont() {
  const font = use(QuranFontContext)?.isQuran ? fontClasses.quran : fontClasses.arabic;
  return (text: string) => (hasArabic(text) ? font : undefined);
}
