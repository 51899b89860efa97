import {
  hasRichText,
  isFilled,
  LANGUAGE_NAMES,
  LANGUAGES,
  type Block,
  type Exercise,
  type Language,
} from '@icc/domain';

function isWrittenIn(item: Block | Exercise, language: Language): boolean {
  if (item.kind === 'text') return hasRichText(item.text[language]);
  return isFilled(('prompt' in item ? item.prompt.text : item.caption)[language]);
}

/** Names the languages that an item is written in, unless that is just the one being written. */
export function versionNotes(item: Block | Exercise, writing: Language): string[] {
  const written = LANGUAGES.filter((language) => isWrittenIn(item, language));
  const isWorthSaying = written.some((language) => language !== writing);
  return isWorthSaying ? [written.map((language) => LANGUAGE_NAMES[language]).join(' · ')] : [];
}
