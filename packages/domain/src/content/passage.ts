import type { InferType } from 'yup';
import { LIMITS } from '../limits';
import { integer, list, record, text } from '../validation/fields';
import { recordsIn } from './records-in';

const aya = record({ number: integer(1, LIMITS.ayatPerPassage), text: text(LIMITS.shortAnswer) });

/** Consecutive ayat of one sura. The server publishes only those that equal the verified text. */
export const passageSchema = record({
  sura: integer(1, 114),
  suraName: record({ arabic: text(LIMITS.name), latin: text(LIMITS.name) }),
  ayat: list(aya, LIMITS.ayatPerPassage).min(1),
});

export type Aya = InferType<typeof aya>;
export type Passage = InferType<typeof passageSchema>;

/** The passages inside content that has passed its schema. */
export const passagesIn = (content: unknown): Passage[] =>
  recordsIn(content).filter((found): found is Passage => 'sura' in found && 'ayat' in found);
