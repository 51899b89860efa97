import { remembering } from '../remembering';
import { matchesText } from './matches-text';
import { readSigns, readWords } from './read-words';
import { everydaySpelling } from './spelling/readings';

/** A mushaf leaves out the sukun where a letter merges with the next, and an alef implies its fatha. */
const UNSOUNDED = /(?<=..)\u0652|\u064e(?=\u0651?[\u0670اى])|\u0670/g;

const sound = remembering((text) => {
  const words = readWords(text).filter(({ mayBeAyaNumber }) => !mayBeAyaNumber);
  if (words.length === 0) return readSigns(text);
  return words.map((word) => everydaySpelling(word.text).replace(UNSOUNDED, '')).join(' ');
});

/** Whether two tiles are interchangeable: the same letters and vowels, wherever they stood. */
export function readsTheSame(a: string, b: string): boolean {
  return (
    a === b ||
    (sound(a) === sound(b) && matchesText(a, b, { vowels: 'ignored', spelling: 'exact' }))
  );
}
