import { remembering } from '../../remembering';
import { hasArabic } from '../direction';
import { toArabicLetters } from '../urdu-letters';
import { DOTLESS_YA } from './dotless-ya';
import { HAMZA_SEATS } from './hamza-seats';
import { irregularSpelling } from './irregular-words';
import { JOINED_WORDS } from './joined-words';
import { LONG_VOWELS } from './long-vowels';
import { PRINTED_VARIANTS } from './printed-variants';
import { RECITATION_SIGNS } from './recitation-signs';
import { SILENT_LETTERS } from './silent-letters';

/** In order: each rule sees what the rules above it wrote. */
export const SPELLING_RULES = [
  ...RECITATION_SIGNS,
  ...JOINED_WORDS,
  ...LONG_VOWELS,
  ...DOTLESS_YA,
  ...SILENT_LETTERS,
  ...HAMZA_SEATS,
  ...PRINTED_VARIANTS,
];

/** No word of the Quran exceeds either limit. They bound the work that a made-up word can cause. */
const MOST_READINGS = 12;
const LONGEST_WORD = 40;

const STEPS = SPELLING_RULES.map(({ find, write, keepsBoth = false }) => ({
  find: new RegExp(find, 'g'),
  write,
  keepsBoth,
}));

function applyRules(written: string): string[] {
  const irregular = irregularSpelling(written);
  const readings = irregular === undefined ? [written] : [irregular, written];
  for (const { find, write, keepsBoth } of STEPS) {
    readings.forEach((reading, index) => {
      if (!find.test(reading)) return;
      readings[index] = reading.replace(find, write);
      if (keepsBoth && readings.length < MOST_READINGS) readings.push(reading);
    });
  }
  return readings;
}

/** Every accepted spelling of a word in common form, the everyday one first. */
export const readingsOf = remembering((word): readonly string[] => {
  const written = toArabicLetters(word);
  return written.length > LONGEST_WORD || !hasArabic(written) ? [written] : applyRules(written);
});

export function everydaySpelling(word: string): string {
  return readingsOf(word)[0] ?? word;
}
