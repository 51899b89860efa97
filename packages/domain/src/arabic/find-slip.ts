import { firstMismatch, stepFrom, type Place } from './align-words';
import { ORNATE_AYA_NUMBER } from './aya-numbers';
import { matchesText } from './matches-text';
import { bareSpellings, misspelling, type Misspelling } from './misspelling';
import { isNumber, readSigns, readWords, type Word } from './read-words';
import { everydaySpelling } from './spelling/readings';
import type { TextRules } from './text-rules';

export type SlipKind =
  'empty' | 'vowels' | Misspelling | 'missingWord' | 'extraWord' | 'wordOrder' | 'different';

export interface Slip {
  kind: SlipKind;
  /** The student's own word, or '' where none is at fault. A slip is shown while the key is hidden. */
  word: string;
}

/** How far ahead to look for the place where answer and key agree again. */
const SKIPS = [1, 2, 3];

const INSIDE_PUNCTUATION = /(?:-\d|[^\p{P}\p{Cf}])(?:.*[^\p{P}\p{Cf}])?/u;

function asWritten(answer: string, index: number): string {
  let seen = 0;
  for (const token of answer.replace(ORNATE_AYA_NUMBER, ' ').split(/[^\S\ufeff]+/)) {
    seen += readWords(token).length;
    if (seen > index) return INSIDE_PUNCTUATION.exec(token)?.[0] ?? token;
  }
  return '';
}

/** The mushaf's يَـٰقَوْمِ as the two words that are typed, so that the slip names the right one. */
function typedApart(word: Word): Word[] {
  const parts = everydaySpelling(word.text).split(' ');
  return parts.length > 1 ? parts.map((text) => ({ ...word, text })) : [word];
}

function everydayWords(words: Word[]): string[] {
  return words
    .filter(({ mayBeAyaNumber }) => !mayBeAyaNumber)
    .flatMap(({ text }) => bareSpellings(text)[0]?.split(' ') ?? []);
}

function kindAt(place: Place, key: Word[], answer: Word[], rules: TextRules): SlipKind {
  const wanted = key[place.key];
  const typed = answer[place.answer];
  if (!typed) return 'missingWord';
  if (!wanted) return 'extraWord';

  const wants = everydayWords(key.slice(place.key));
  const gots = everydayWords(
    answer.slice(place.answer, place.answer + 2 * wants.length + SKIPS.length),
  );
  if (wants.join('') === gots.join('')) return 'spelling';
  if (wants[0] !== gots[0] && wants.sort().join() === gots.sort().join()) return 'wordOrder';

  const agreeAt = (at: Partial<Place>) =>
    stepFrom({ ...place, ...at }, key, answer, rules) !== null;
  const surplus = gots.length - wants.length;
  if (SKIPS.some((skip) => skip <= -surplus && agreeAt({ key: place.key + skip })))
    return 'missingWord';
  if (SKIPS.some((skip) => skip <= surplus && agreeAt({ answer: place.answer + skip })))
    return 'extraWord';
  if (isNumber(typed.text)) return 'different';
  return misspelling(wanted.text, typed.text) ?? 'different';
}

/** The first thing wrong with an answer, letters before vowels. Null when it is right. */
export function findSlip(key: string, answer: string, rules: TextRules): Slip | null {
  if (matchesText(key, answer, rules)) return null;

  const wanted = readWords(key).flatMap(typedApart);
  const typed = readWords(answer);
  if (wanted.length === 0 && readSigns(answer) !== '') return { kind: 'different', word: '' };
  if (typed.length === 0) return { kind: 'empty', word: '' };

  const lettersOnly: TextRules = { ...rules, vowels: 'ignored' };
  const misspelt = firstMismatch(wanted, typed, lettersOnly);
  const place = misspelt ?? firstMismatch(wanted, typed, rules);
  const kind = misspelt ? kindAt(misspelt, wanted, typed, lettersOnly) : 'vowels';
  return { kind, word: place && kind !== 'missingWord' ? asWritten(answer, place.answer) : '' };
}
