import type { InferType } from 'yup';
import { LIMITS } from '../limits';
import { integer, list, record, text } from '../validation/fields';
import { recordsIn } from './records-in';

const sura = integer(1, 114);
const suraName = record({ arabic: text(LIMITS.name), latin: text(LIMITS.name) });
const ayaNumber = integer(1, LIMITS.ayatPerPassage);
const aya = record({ number: ayaNumber, text: text(LIMITS.shortAnswer) });

/** Consecutive ayat of one sura. The server publishes only those that equal the verified text. */
export const passageSchema = record({
  sura,
  suraName,
  ayat: list(aya, LIMITS.ayatPerPassage).min(1),
});

/** Names a passage without quoting it. */
export const citationSchema = record({
  sura,
  suraName,
  from: ayaNumber,
  to: ayaNumber,
});

export type Citation = InferType<typeof citationSchema>;
export type Aya = InferType<typeof aya>;
export type Passage = InferType<typeof passageSchema>;

export function citationOf({ ayat, ...names }: Passage): Citation {
  const numbers = ayat.map(({ number }) => number);
  return { ...names, from: Math.min(...numbers), to: Math.max(...numbers) };
}

/** The passages inside content that has passed its schema. */
export const passagesIn = (content: unknown): Passage[] =>
  recordsIn(content).filter((found): found is Passage => 'sura' in found && 'ayat' in found);
