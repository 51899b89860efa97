/** One of `splitWords`' words without the punctuation, pause sign or aya number around it. */
export function withoutSigns(word: string): string {
  const unnumbered = word.replace(/[\u06dd\ufd3e\ufd3f]\p{N}+/gu, ' ');
  return /[\p{L}\p{N}](?:\S*[\p{L}\p{N}\p{M}])?/u.exec(unnumbered)?.[0] ?? word;
}
