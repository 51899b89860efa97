import { directionOf, hasArabic, preferredLanguage, type Language } from '@icc/domain';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

const STORAGE_KEY = 'icc:console:language';

const BUNDLES: Record<Language, () => Promise<{ files: Record<string, object> }>> = {
  en: () => import('./en'),
  fr: () => import('./fr'),
  ar: () => import('./ar'),
  ur: () => import('./ur'),
};

/** What the sign-in page, the sidebar and the Overview say. The rest comes with the next page. */
const FIRST_WORDS = import.meta.glob<object>('./*/{common,accounts,institute,classes,live}.json', {
  import: 'default',
});

const chosen = localStorage.getItem(STORAGE_KEY);
let shown = preferredLanguage(chosen ? [chosen] : navigator.languages);
let needsAllWords = false;

const addWords = (language: Language, path: string, words: object) =>
  i18next.addResourceBundle(language, path.replace(/^.*\/|\.json$/g, ''), words);

async function loadFirstWords(language: Language) {
  const loads = Object.entries(FIRST_WORDS)
    .filter(([path]) => path.startsWith(`./${language}/`))
    .map(async ([path, load]) => addWords(language, path, await load()));
  await Promise.all(loads);
}

export async function loadAllWords(language = shown) {
  needsAllWords = true;
  const { files } = await BUNDLES[language]();
  for (const [path, words] of Object.entries(files)) addWords(language, path, words);
}

/** Keeps a name from reordering the sentence around it, where the two may differ in direction. */
const isolate = (value: string) =>
  directionOf(shown) === 'rtl' || hasArabic(String(value)) ? `\u2068${value}\u2069` : value;

export async function setLanguage(language: Language) {
  await loadFirstWords(language);
  if (needsAllWords) await loadAllWords(language);
  shown = language;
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
  await setLanguage(shown);
}

export const useLanguage = (): Language => preferredLanguage([useTranslation().i18n.language]);
