import { bindSigns, splitWords } from '@icc/domain';

const MOST_WORDS = 12;
const MOST_CHARACTERS = 400;

/** The start of a text. It ends between words, because Arabic must never be cut inside one. */
export function openingOf(text: string): string {
  const start = text.slice(0, MOST_CHARACTERS).trim();
  const words = splitWords(start);
  if (words.length <= MOST_WORDS) return bindSigns(start);
  return `${bindSigns(words.slice(0, MOST_WORDS).join(' '))}\u00a0…`;
}
