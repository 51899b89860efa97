import type { InferType } from 'yup';
import type { PublishedExercise } from '../content/exercise';
import { audioSchema, type AudioRef } from '../content/media';
import type { Passage } from '../content/passage';
import { splitWords } from '../arabic';
import { recitationSource, type AnswerOf } from '../kinds';
import { lengthOf, takesOf } from '../kinds/markers/recording';
import { TAJWEED_RULES } from '../letters';
import { LIMITS } from '../limits';
import { integer, oneOf, record, text, uuid } from '../validation/fields';

export const PIN_CATEGORIES = ['pronunciation', 'tajweed', 'vowel', 'memory'] as const;

/** `position` counts from 0 within the aya, or within a text that isn't a passage. */
const wordSchema = record({
  text: text(LIMITS.blockText),
  sura: integer(1, 114).nullable(),
  aya: integer(1, LIMITS.ayatPerPassage).nullable(),
  position: integer(0, LIMITS.blockText),
});
export type RecitedWord = InferType<typeof wordSchema>;

/** What a teacher says about one slip. A saved correction is just this. */
export const correctionSchema = record({
  id: uuid(),
  category: oneOf(PIN_CATEGORIES),
  rule: oneOf(TAJWEED_RULES).nullable(),
  text: text(LIMITS.title),
  voice: audioSchema.nullable(),
});
export type Correction = InferType<typeof correctionSchema>;

/** Without a word and a moment, it is about the answer as a whole. */
export const pinSchema = correctionSchema.shape({
  word: wordSchema.nullable(),
  atMs: integer(0, LIMITS.recordingMs * (LIMITS.recitationParts + 1)).nullable(),
});
export type Pin = InferType<typeof pinSchema>;

export const isSameWord = (a: RecitedWord, b: RecitedWord | null): boolean =>
  a.position === b?.position && a.aya === b.aya && a.sura === b.sura;

const wordsOf = (line: string, sura: number | null, aya: number | null): RecitedWord[] =>
  splitWords(line).map((word, position) => ({ text: word, sura, aya, position }));

/** The words of the passages, aya by aya. */
export const linesOf = (passages: readonly Passage[]): RecitedWord[][] =>
  passages.flatMap(({ sura, ayat }) => ayat.map((aya) => wordsOf(aya.text, sura, aya.number)));

export function recitedPassages(exercise: PublishedExercise): Passage[] {
  if (exercise.kind !== 'recitation') return [];
  const { passage } = recitationSource(exercise);
  return exercise.question.parts?.flat() ?? (passage ? [passage] : []);
}

function plainText(exercise: PublishedExercise) {
  if (exercise.kind === 'recitation') return recitationSource(exercise).text;
  return exercise.kind === 'listenRepeat' ? exercise.question.text : '';
}

/** The words to which a correction can be pinned, aya by aya. A withheld key withholds them. */
export function recitedLines(exercise: PublishedExercise): RecitedWord[][] {
  const ayat = linesOf(recitedPassages(exercise));
  const lines = ayat.length > 0 ? ayat : [wordsOf(plainText(exercise), null, null)];
  return lines.filter((words) => words.length > 0);
}

export function arePinnedIn(lines: RecitedWord[][], pins: Pin[]): boolean {
  const recited = lines.flat();
  return pins.every(
    ({ word }) => !word || recited.find((each) => isSameWord(each, word))?.text === word.text,
  );
}

/** One, or for a long portion one for each part. A pin's moment counts from the start of the first. */
export const recordingsIn = (answer: AnswerOf | null): AudioRef[] =>
  answer && 'recording' in answer ? takesOf(answer) : [];

export const startOfPart = (recordings: readonly AudioRef[], part: number) =>
  lengthOf(recordings.slice(0, part));

/** The recording in which a moment falls. Its very end is still its own. */
export const partAt = (recordings: readonly AudioRef[], atMs: number) =>
  recordings.slice(1).filter((_, part) => startOfPart(recordings, part + 1) < atMs).length;

// A teacher clicks a word after hearing it, so most of its moment lies before the click.
const BEFORE_CLICK_MS = 2_500;
const AFTER_CLICK_MS = 1_000;

export const momentAround = (atMs: number, { durationMs }: AudioRef) => ({
  fromMs: Math.max(Math.min(atMs, durationMs) - BEFORE_CLICK_MS, 0),
  untilMs: Math.min(atMs + AFTER_CLICK_MS, durationMs),
});
