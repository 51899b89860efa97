import { localise, type Language, type Localised, type Reader } from '@icc/domain';
import { createContext, use, useMemo } from 'react';
import { useLanguage } from '../i18n';

/** The language that content falls back to. Whatever shows a course provides it. */
export const CourseLanguage = createContext<Language>('en');

export function useReader(): Reader {
  const language = useLanguage();
  const courseLanguage = use(CourseLanguage);
  return useMemo(() => ({ language, courseLanguage }), [language, courseLanguage]);
}

export function useLocalise(): (versions: Localised) => string {
  const reader = useReader();
  return (versions) => localise(versions, reader);
}
