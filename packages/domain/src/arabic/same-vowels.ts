import { DAGGER_ALEF, FATHA, SHADDA, SUKUN, URDU_YA, withoutHarakat } from './signs';

const LETTER_WITH_MARKS = /.[\u064b-\u0652\u0670]*/g;
const ALEFS = `اى${URDU_YA}`;

/** Each letter has a haraka, or is an alef, the lam of the article or a long vowel. */
const FULLY_VOWELLED =
  /^(?:[ء-ي][\u064b-\u0652\u0670]+|[اآى]|(?<=ا)ل|(?:(?<=\u064f\u0651?)و|(?<=\u0650\u0651?)ي)(?!ا|..?\u0651))+$/;

/** A vowel that was typed twice is drawn once, so it counts once. */
function vowelOf(letter: string): string {
  const vowels = letter.replace(DAGGER_ALEF, FATHA).match(/[\u064b-\u0650]/g);
  return [...new Set(vowels)].join('');
}

function fits(want: string, got: string, next: string, isComplete: boolean): boolean {
  const wanted = vowelOf(want);
  const typed = vowelOf(got);
  const isSettled = wanted !== '' || want.includes(SUKUN) || (isComplete && want !== 'ا');
  if (!isSettled) return got.includes(SHADDA) || !want.includes(SHADDA);
  if (want.includes(SHADDA) !== got.includes(SHADDA)) return false;
  if (wanted === typed) return true;

  const isBeforeAlef = want.includes(DAGGER_ALEF) || (next !== '' && ALEFS.includes(next));
  return wanted === FATHA && isBeforeAlef && typed === '' && !got.includes(SUKUN);
}

/**
 * Compares the harakat of two readings that have the same letters. Where a teacher vowelled only
 * part of a word, the student may fill in the rest. In a mushaf, a bare letter has no vowel.
 */
export function sameVowels(key: string, answer: string, isFromMushaf: boolean): boolean {
  if (key === answer || key === withoutHarakat(key)) return true;

  const isComplete = isFromMushaf || FULLY_VOWELLED.test(key);
  const wanted = key.match(LETTER_WITH_MARKS) ?? [];
  const typed = answer.match(LETTER_WITH_MARKS) ?? [];
  return wanted.every((want, place) => {
    const got = typed[place] ?? '';
    return want === got || fits(want, got, wanted[place + 1]?.charAt(0) ?? '', isComplete);
  });
}
