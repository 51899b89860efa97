import { directionOf, hasArabic, preferredLanguage, type Language } from '@icc/domain';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import type { strings as english } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

const STORAGE_KEY = 'icc:console:language';

const BUNDLES: Record<Language, () => Promise<{ strings: Record<string, object> }>> = {
  en: () => import('./en'),
  fr: () => import('./fr'),
  ar: () => import('./ar'),
  ur: () => import('./ur'),
};

/** Keeps a name from reordering the sentence around it, where the two may differ in direction. */
const isolate = (value: string) =>
  i18next.dir() === 'rtl' || hasArabic(String(value)) ? `\u2068${value}\u2069` : value;

export async function setLanguage(language: Language) {
  const { strings } = await BUNDLES[language]();
  for (const [namespace, bundle] of Object.entries(strings)) {
    i18next.addResourceBundle(language, namespace, bundle);
  }
  await i18next.changeLanguage(language);
  document.documentElement.lang = language;
  document.documentElement.dir = directionOf(language);
  localStorage.setItem(STORAGE_KEY, language);
}

export async function startI18n() {
  await i18next.use(initReactI18next).init({
    resources: {},
    defaultNS: 'common',
    fallbackLng: false,
    interpolation: { escape: isolate },
  });
  const chosen = localStorage.getItem(STORAGE_KEY);
  await setLanguage(preferredLanguage(chosen ? [chosen] : navigator.languages));
}

export const useLanguage = (): Language => preferredLanguage([useTranslation().i18n.language]);
