import { splitWords } from '../../arabic';
import { withoutSigns } from '../../letters';
import { LIMITS } from '../../limits';
import { remembering } from '../../remembering';
import { integer } from '../../validation/fields';

/** A word's index in `splitWords(text)`. As a string, it is also the id of that word's part. */
export const wordPosition = integer(0, LIMITS.words - 1);

const sharedWords = remembering((text) => splitWords(text).map(withoutSigns));

export const bareWords = (text: string): string[] => [...sharedWords(text)];

/** Where a word stands once its text has been edited; null if it has gone. */
export function positionAfterEdit(before: string, after: string, position: number): number | null {
  const [oldWords, newWords] = [bareWords(before), bareWords(after)];
  const firstChange = oldWords.findIndex((word, index) => word !== newWords[index]);
  if (firstChange === -1 || position < firstChange) return position;

  const expected = position + newWords.length - oldWords.length;
  const [nearest] = newWords
    .flatMap((word, index) => (index >= firstChange && word === oldWords[position] ? index : []))
    .sort((a, b) => Math.abs(a - expected) - Math.abs(b - expected));
  const isRetyped =
    expected === position &&
    oldWords.every((word, index) => index === position || word === newWords[index]);
  return isRetyped ? position : (nearest ?? null);
}
