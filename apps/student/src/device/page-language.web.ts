import { directionOf, type Language } from '@icc/domain';

export function declareLanguage(language: Language) {
  document.documentElement.lang = language;
  document.documentElement.dir = directionOf(language);
}
