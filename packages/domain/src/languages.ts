export const LANGUAGES = ['en', 'fr', 'ar', 'ur'] as const;
export type Language = (typeof LANGUAGES)[number];
export type Direction = 'ltr' | 'rtl';

/** Each in its own language, so that a reader can find theirs from any interface. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  ar: 'العربية',
  ur: 'اردو',
};

export const directionOf = (language: Language): Direction =>
  language === 'ar' || language === 'ur' ? 'rtl' : 'ltr';

/** The first language that we speak among a device's tags, such as `fr-CA`. */
export function preferredLanguage(tags: readonly string[]): Language {
  const spoken = tags.flatMap((tag) => LANGUAGES.filter((code) => code === tag.split('-')[0]));
  return spoken[0] ?? 'en';
}

/** For dates and numbers: day before month, and Western digits in every language. */
export const localeOf = (language: Language): string =>
  language === 'en' ? 'en-GB' : `${language}-u-nu-latn`;
