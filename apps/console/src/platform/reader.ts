import type { Course } from '@icc/api';
import { localise, type Language, type Reader } from '@icc/domain';
import { useMemo } from 'react';
import { useLanguage } from '../i18n';

export function useReader(courseLanguage: Language): Reader {
  const language = useLanguage();
  return useMemo(() => ({ language, courseLanguage }), [language, courseLanguage]);
}

/** For lists, in which each course falls back to a language of its own. */
export function useCourseTitle() {
  const language = useLanguage();
  return (course: Pick<Course, 'title' | 'language'>) =>
    localise(course.title, { language, courseLanguage: course.language });
}
