import type { InferType } from 'yup';
import type { PublishedExercise } from '../content/exercise';
import { audioSchema, type AudioRef } from '../content/media';
import { splitWords } from '../arabic';
import { recitationSource, type AnswerOf } from '../kinds';
import { TAJWEED_RULES } from '../letters';
import { LIMITS } from '../limits';
import { integer, oneOf, record, text, uuid } from '../validation/fields';

export const PIN_CATEGORIES = ['pronunciation', 'tajweed', 'vowel', 'memory'] as const;
export type PinCategory = (typeof PIN_CATEGORIES)[number];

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
  atMs: integer(0, LIMITS.lessonMediaMs).nullable(),
});
export type Pin = InferType<typeof pinSchema>;

export const isSameWord = (a: RecitedWord, b: RecitedWord | null): boolean =>
  a.position === b?.position && a.aya === b.aya && a.sura === b.sura;

const wordsOf = (line: string, sura: number | null, aya: number | null): RecitedWord[] =>
  splitWords(line).map((word, position) => ({ text: word, sura, aya, position }));

function whatIsSaid(exercise: PublishedExercise) {
  if (exercise.kind === 'recitation') return recitationSource(exercise);
  return {
    passage: undefined,
    text: exercise.kind === 'listenRepeat' ? exercise.question.text : '',
  };
}

/** The words to which a correction can be pinned, aya by aya. A withheld key withholds them. */
export function recitedLines(exercise: PublishedExercise): RecitedWord[][] {
  const { passage, text: plain } = whatIsSaid(exercise);
  const lines = passage
    ? passage.ayat.map((aya) => wordsOf(aya.text, passage.sura, aya.number))
    : [wordsOf(plain, null, null)];
  return lines.filter((words) => words.length > 0);
}

export const recordingIn = (answer: AnswerOf | null): AudioRef | null =>
  answer && 'recording' in answer ? answer.recording : null;

// A teacher clicks a word after hearing it, so most of its moment lies before the click.
const BEFORE_CLICK_MS = 2_500;
const AFTER_CLICK_MS = 1_000;

export const momentAround = (atMs: number, { durationMs }: AudioRef) => ({
  fromMs: Math.max(Math.min(atMs, durationMs) - BEFORE_CLICK_MS, 0),
  untilMs: Math.min(atMs + AFTER_CLICK_MS, durationMs),
});
