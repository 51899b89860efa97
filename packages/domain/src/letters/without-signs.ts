import { ORNATE_AYA_NUMBER } from '../arabic/aya-numbers';

/** One of `splitWords`' words without the punctuation, pause sign or aya number around it. */
export function withoutSigns(word: string): string {
  const tokens = word.replace(ORNATE_AYA_NUMBER, ' ').split(/\s+/);
  const lettered = tokens.find((token) => /\p{L}/u.test(token));

  // A number keeps its minus and its per cent sign.
  return lettered
    ? lettered.replace(/^[\p{P}۞]+|[\u06d6-\u06db\p{P}]+$/gu, '')
    : word.replace(/\s?[.,:;!?،؛؟۔]$/, '');
}
