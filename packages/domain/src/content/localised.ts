import { string, type Schema } from 'yup';
import { LANGUAGES, type Language } from '../languages';
import { record } from '../validation/fields';

/** A version for each language in which the teacher has written it. */
export type Localised<T = string> = Partial<Record<Language, T>>;

/** The languages that choose a version: the reader's first, then the course's. */
export interface Reader {
  language: Language;
  courseLanguage: Language;
}

export const localised = <T>(version: Schema<T | undefined>) =>
  record({ en: version, fr: version, ar: version, ur: version });

export const localisedText = (limit: number) => localised(string().max(limit));

export function pickVersion<T>(
  versions: Localised<T>,
  { language, courseLanguage }: Reader,
  isWritten: (version: T) => boolean,
): T | undefined {
  return [language, courseLanguage, ...LANGUAGES]
    .map((code) => versions[code])
    .find((version) => version !== undefined && isWritten(version));
}

export const isFilled = (text: string | undefined): boolean => Boolean(text?.trim());

export const localise = (versions: Localised, reader: Reader): string =>
  pickVersion(versions, reader, isFilled) ?? '';

export const hasText = (versions: Localised): boolean => Object.values(versions).some(isFilled);
