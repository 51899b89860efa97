import { isNumber, type Word } from './read-words';
import { sameLetters } from './same-letters';
import { sameVowels } from './same-vowels';
import { withoutHarakat } from './signs';
import { readingsOf } from './spelling/readings';
import type { TextRules } from './text-rules';
import { differInUrdu } from './urdu-letters';

/** A place in the key's words and one in the answer's. Either may be just past the end. */
export interface Place {
  key: number;
  answer: number;
}

type Same = (reading: string, other: string) => boolean;

/** With a dagger alef or a dotless ya, the letters alone don't tell which word is meant. */
const NEEDS_READING = /[\u0670ى\u06cc]/;

/** How many words, from `start`, a reading such as "يا أيها" covers. 0 when none does. */
function wordsCovered(
  readings: readonly string[],
  words: Word[],
  start: number,
  same: Same,
): number {
  const covers = (part: string, offset: number) => {
    const word = words[start + offset];
    return word !== undefined && readingsOf(word.text).some((other) => same(part, other));
  };
  const split = readings
    .filter((reading) => reading.includes(' '))
    .map((reading) => reading.split(' '));
  return split.find((parts) => parts.every(covers))?.length ?? 0;
}

/** The place after the words at `place`, or null when they don't match. */
export function stepFrom(
  place: Place,
  key: Word[],
  answer: Word[],
  rules: TextRules,
): Place | null {
  const wanted = key[place.key];
  const typed = answer[place.answer];
  if (!wanted || !typed) return null;

  const next = { key: place.key + 1, answer: place.answer + 1 };
  if (wanted.text === typed.text) return next;
  if (differInUrdu(wanted.text, typed.text)) return null;

  const same: Same = (want, got) =>
    sameLetters(want, got, rules.spelling) &&
    (rules.vowels === 'ignored' || sameVowels(want, got, wanted.isFromMushaf));
  const isPlainAnswer = !NEEDS_READING.test(typed.text);
  if (isPlainAnswer && !NEEDS_READING.test(wanted.text) && same(wanted.text, typed.text))
    return next;

  const wants = readingsOf(wanted.text);
  if (isPlainAnswer && wants.some((want) => same(want, typed.text))) return next;
  const gots = readingsOf(typed.text);
  if (wants.some((want) => gots.some((got) => same(want, got)))) return next;

  const inAnswer = wordsCovered(wants, answer, place.answer, same);
  if (inAnswer > 0) return { ...next, answer: place.answer + inAnswer };
  const inKey = wordsCovered(gots, key, place.key, (got, want) => same(want, got));
  return inKey > 0 ? { ...next, key: place.key + inKey } : null;
}

function canSkip(word: Word | undefined, opposite: Word | undefined): boolean {
  return word !== undefined && word.mayBeAyaNumber && !(opposite && isNumber(opposite.text));
}

/** Where the answer first departs from the key, or null when it matches to the end. */
export function firstMismatch(key: Word[], answer: Word[], rules: TextRules): Place | null {
  const isLetterDrill = key.every(({ text }) => withoutHarakat(text).length === 1);
  const applied: TextRules = isLetterDrill ? { ...rules, spelling: 'exact' } : rules;

  let place = { key: 0, answer: 0 };
  while (place.key < key.length || place.answer < answer.length) {
    const next = stepFrom(place, key, answer, applied);
    if (next) place = next;
    else if (canSkip(key[place.key], answer[place.answer])) place.key += 1;
    else if (canSkip(answer[place.answer], key[place.key])) place.answer += 1;
    else return place;
  }
  return null;
}
