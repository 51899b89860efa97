import { cellAt, isArabicAlone, isSplit } from './rows';

const WORD_HEADING =
  /^(arabic( words?)?|words?|terms?|(mots? )?arabes?|mots?|(ال)?(كلمة|كلمات|مفردات|عربية|عربي)|عربی|لفظ|الفاظ)$/i;
const MEANING_HEADING =
  /^((english )?(meanings?|translations?)|definitions?|english|french|urdu|sens|signification|traduction|français|anglais|(ال)?(معنى|معاني|ترجمة|إنجليزية)|معناها|معنی|مطلب|ترجمہ|اردو)$/i;
const URDU_LETTER = /[ٹڈڑںھہےپچگکی]/;

export interface Columns {
  word: number;
  meaning: number;
}

export const isHeading = (row: string[], { word, meaning }: Columns) =>
  WORD_HEADING.test(cellAt(row, word)) && MEANING_HEADING.test(cellAt(row, meaning));

/** The columns that hold anything below the title, each with its cells. */
export function columnsOf(rows: string[][]) {
  const width = rows.reduce((widest, row) => Math.max(widest, row.length), 0);
  return Array.from({ length: Math.min(width, 50) }, (_, index) => ({
    index,
    cells: rows
      .filter(isSplit)
      .map((row) => cellAt(row, index))
      .filter(Boolean),
  })).filter(({ cells }) => cells.length > 0);
}

/** A first guess, which the teacher sees and can change. */
export function guessColumns(rows: string[][]): Columns {
  const columns = columnsOf(rows);
  const best = (score: (cell: string) => number, except?: number) =>
    columns
      .filter(({ index }) => index !== except)
      .map(({ index, cells }) => ({
        index,
        total: cells.reduce((sum, cell) => sum + score(cell), 0),
      }))
      .sort((a, b) => b.total - a.total)[0]?.index;
  const headed = (heading: RegExp, except?: number) =>
    columns.find(({ index, cells: [first = ''] }) => index !== except && heading.test(first))
      ?.index;

  const word =
    best(
      (cell) =>
        Number(isArabicAlone(cell)) -
        Number(URDU_LETTER.test(cell) || MEANING_HEADING.test(cell)) / 2,
    ) ?? 0;
  const meaning =
    headed(MEANING_HEADING, word) ?? best((cell) => Number(/\p{L}/u.test(cell)), word);
  return { word, meaning: meaning ?? word + 1 };
}
