export interface SpellingRule {
  name: string;
  /** A word as it is written, and a spelling of it that this rule accepts. */
  example: readonly [written: string, typed: string];
  /** A regular expression over one word in common form. */
  find: string;
  write: string;
  /** The word is also right as it was before this rule. */
  keepsBoth?: true;
}

export const MARK = '[\\u064b-\\u0652]';

/** Whatever harakat a letter carries. */
export const MARKS = `${MARK}*`;

/** A pattern for any of these space-separated words. A letter given bare may carry any harakat. */
export function anyOf(words: string): string {
  const patterns = words
    .normalize('NFC')
    .trim()
    .split(/\s+/)
    .map((word) => word.replace(/.(?![\u064b-\u0652])/g, `$&${MARKS}`));
  return `(?:${patterns.join('|')})`;
}

/** The start of a word, with the particles that are joined to it. */
export const START = `^${anyOf('أ')}?${anyOf('و ف')}?${anyOf('ب ك ل س')}?`;

/** The same, with or without the article. */
export const NOUN_START = `${START}${anyOf('ال ل')}?`;
