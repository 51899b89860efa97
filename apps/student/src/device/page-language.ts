import type { Language } from '@icc/domain';

/** Only a browser has a page whose language must be declared. */
export const declareLanguage: (language: Language) => void = () => undefined;
