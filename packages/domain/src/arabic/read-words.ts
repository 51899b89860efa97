import { remembering } from '../remembering';
import { BRACKETED_NUMBER, isFromMushaf, ORNATE_AYA_NUMBER } from './aya-numbers';
import { toCommonForm } from './common-form';
import { hasArabic } from './direction';

export interface Word {
  /** The word in common form. */
  text: string;
  isFromMushaf: boolean;
  /** A number that came with a pasted aya, which the other side may leave out. */
  mayBeAyaNumber: boolean;
}

const LETTERS = String.raw`\p{L}[\p{L}\p{M}]*`;
const NUMBER = String.raw`(?:(?<![\p{L}\p{M}\d])-)?\d+(?:[./:]\d+)*`;
const SYMBOL = String.raw`[\p{Sc}%+=<>\xd7\xf7]`;
const TOKEN = new RegExp([LETTERS, BRACKETED_NUMBER.source, NUMBER, SYMBOL].join('|'), 'gu');

/** One comma between digits is a decimal sign. Several make a list. */
const DECIMAL_COMMA = /(?<![\d,\u060c])(\d+)[,\u060c\u066b](?=\d+(?![,\u060c]?\d))/g;

export function isNumber(word: string): boolean {
  return /^-?\d/.test(word);
}

const commonFormOf = remembering((text) =>
  toCommonForm(text.replace(ORNATE_AYA_NUMBER, ' ')).replace(DECIMAL_COMMA, '$1.'),
);

/** The words that are compared, with punctuation left out. */
export function readWords(text: string): Word[] {
  const common = commonFormOf(text);
  const isArabic = hasArabic(common);
  const isMushaf = isArabic && isFromMushaf(text);
  return (common.match(TOKEN) ?? []).map((token) => {
    const isBracketed = BRACKETED_NUMBER.test(token);
    return {
      text: isBracketed ? token.slice(1, -1) : token,
      isFromMushaf: isMushaf,
      mayBeAyaNumber: isBracketed ? isArabic : isMushaf && isNumber(token),
    };
  });
}

/** What is compared of a text that has no words, such as a lone haraka or a pause sign. */
export function readSigns(text: string): string {
  return text.replace(/[\ufe00-\ufe0f\s\p{Cf}\u0640\u25cc]/gu, '').normalize('NFC');
}
