import { positionsOfWord, splitWords, withoutSigns } from '@icc/domain';

// A lesson points to a word by its everyday spelling, and gets it as the text itself writes it.

export function positionsOf(text: string, word: string): number[] {
  const positions = positionsOfWord(text, word);
  if (positions.length === 0) throw new Error(`"${word}" is not in "${text}"`);
  return positions;
}

export function wordIn(text: string, word: string): string {
  const [position = 0] = positionsOf(text, word);
  return withoutSigns(splitWords(text)[position] ?? '');
}
