import { hasArabic, LIMITS } from '@icc/domain';
import type { LeftOut, Reason } from '../report';
import { columnsOf, isHeading, type Columns } from './columns';
import { cellAt } from './rows';

export interface Entry {
  line: number;
  word: string;
  meaning: string;
}

export function entriesOf(rows: string[][], columns: Columns) {
  const entries = new Map<string, Entry>();
  const leftOut: LeftOut[] = [];

  function reasonAgainst(row: string[], { word, meaning }: Entry): Reason | undefined {
    // As a stray quotation mark makes of the lines after it.
    if ((word + meaning).includes('\n')) return 'severalLines';
    const isEntry = hasArabic(word) && meaning;
    if (entries.size === 0 && (!isEntry || isHeading(row, columns))) return 'heading';
    if (!isEntry) return hasArabic(word) ? 'noMeaning' : 'noWord';
    if (word.length > LIMITS.tile || meaning.length > LIMITS.title) return 'tooLong';
    return entries.has(`${word}\n${meaning}`) ? 'repeated' : undefined;
  }

  rows.forEach((row, index) => {
    const text = row.filter((cell) => cell.trim()).join(' · ');
    if (!text) return;
    const entry = {
      line: index + 1,
      word: cellAt(row, columns.word),
      meaning: cellAt(row, columns.meaning),
    };
    const reason = reasonAgainst(row, entry);
    if (reason) leftOut.push({ line: entry.line, text, reason });
    else entries.set(`${entry.word}\n${entry.meaning}`, entry);
  });

  for (const { index, cells } of columnsOf(rows)) {
    if (index === columns.word || index === columns.meaning) continue;
    const line = rows.findIndex((row) => cellAt(row, index) === cells[0]) + 1;
    leftOut.push({ line, text: cells.join(' · '), reason: 'otherColumn' });
  }
  return { entries: [...entries.values()], leftOut };
}
