import { compile } from 'html-to-text';
import type { Note } from '../report';

const ESCAPABLE = '\\~=#{}:n';
/** Unicode keeps these for a program's own use, so no file holds them. */
const FIRST_NONCHARACTER = 0xfdd0;

/** Hides each escaped sign, so that the text can be split at the others. */
export const hideEscapes = (text: string) =>
  text.replace(/\\([\\~=#{}:n])/g, (_, sign: string) =>
    String.fromCharCode(FIRST_NONCHARACTER + ESCAPABLE.indexOf(sign)),
  );

const showEscapes = (text: string) =>
  text.replace(/[\ufdd0-\ufdd7]/g, (hidden) =>
    ESCAPABLE.charAt(hidden.charCodeAt(0) - FIRST_NONCHARACTER).replace('n', '\n'),
  );

const FORMAT = /^\s*\[(html|markdown|plain|moodle)\]/;
const TAG =
  /<\/?(a|b|i|u|p|br|em|strong|span|div|img|audio|video|ul|ol|li|sub|sup|font|table|h\d)\b[^<>]*>/i;

const fromHtml = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    ...['img', 'audio', 'video'].map((selector) => ({ selector, format: 'skip' })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, format: 'block' })),
  ],
});

export const formatOf = (text: string) => FORMAT.exec(text)?.[1];

/** The text as a student reads it. An answer without a format of its own has its question's. */
export function plainText(written: string, notes: Set<Note>, inherited = 'moodle'): string {
  const format = formatOf(written) ?? inherited;
  const text = showEscapes(written.replace(FORMAT, '').replace(/\s+/g, ' ').trim());
  if (format === 'plain') return text;

  if (/<(a|img|audio|video)\b|\]\(/i.test(text)) notes.add('embedded');
  const unmarked = format === 'markdown' ? text.replace(/(\*{1,2}|`)([^*`]+)\1/g, '$2') : text;
  if (unmarked !== text || TAG.test(text)) notes.add('formatting');
  return format === 'html' || TAG.test(text) ? fromHtml(unmarked).trim() : unmarked;
}
