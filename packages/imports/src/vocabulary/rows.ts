import { hasArabic } from '@icc/domain';
import Papa from 'papaparse';

/** Commas come late, because a meaning often holds one. */
const SEPARATORS = ['\t', ';', '؛', '|', '=', ' - ', '–', '—', ':', ',', '،'];

export const isArabicAlone = (cell: string) => hasArabic(cell) && !/[a-z]/i.test(cell);

export const isSplit = (row: string[]) => row.filter((cell) => cell.trim()).length > 1;

/** How well a separator parts Arabic words from their meanings. Papa's own guess trips on a title. */
function fitOf(rows: string[][]) {
  const split = rows.filter(isSplit);
  return split.length + split.filter((row) => row.some(isArabicAlone)).length;
}

const SCRIPT_CHANGE = /(?<=\p{scx=Arab}) +(?=\p{sc=Latn})|(?<=\p{sc=Latn}) +(?=\p{sc=Arab})/u;

/** The cells of a pasted list or a CSV file. */
export function rowsOf(written: string): string[][] {
  const text = written.replace(/\r\n?/g, '\n');
  return [
    ...SEPARATORS.map((delimiter) => Papa.parse<string[]>(text, { delimiter }).data),
    text.split('\n').map((line) => line.split(SCRIPT_CHANGE)),
  ].reduce((best, rows) => (fitOf(rows) > fitOf(best) ? rows : best));
}

/** Without direction marks, or the number or bullet that a typed list gives it. */
export const cellAt = (row: string[] | undefined, column: number): string =>
  (row?.[column] ?? '')
    .replace(/\p{Bidi_Control}/gu, '')
    .replace(/^\s*(\p{Nd}+[.)-]|[•*-])\s+/u, '')
    .trim();
