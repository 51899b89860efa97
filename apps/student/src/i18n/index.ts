import { directionOf, preferredLanguage, type Language } from '@icc/domain';
import { createInstance, type ResourceLanguage } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { declareLanguage } from '../device/page-language';
import { isolate } from './bidi';
import { strings as english } from './en';

export { sentenceDirection } from './bidi';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

const LOADERS: Record<Language, () => Promise<{ strings: ResourceLanguage }>> = {
  en: () => Promise.resolve({ strings: english }),
  fr: () => import('./fr'),
  ar: () => import('./ar'),
  ur: () => import('./ur'),
};

const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: english },
  initAsync: false,
  interpolation: {
    escape: (value) => isolate(value, directionOf(preferredLanguage([i18n.language]))),
  },
});

let wanted: Language = 'en';

/** Turns the whole interface, direction included, to a language. It stores nothing. */
export async function showLanguage(language: Language): Promise<void> {
  wanted = language;
  const { strings } = await LOADERS[language]();
  for (const [namespace, bundle] of Object.entries(strings)) {
    i18n.addResourceBundle(language, namespace, bundle);
  }
  if (wanted !== language || i18n.language === language) return;
  declareLanguage(language);
  await i18n.changeLanguage(language);
}

export const useLanguage = (): Language => preferredLanguage([useTranslation().i18n.language]);
