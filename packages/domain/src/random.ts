/** Gives a number from 0 up to, but not including, 1. */
export type Random = () => number;

export const randomText = (alphabet: string, length: number, random: Random): string =>
  Array.from({ length }, () => alphabet.charAt(random() * alphabet.length)).join('');

/** Names a choice, tile or gap inside one exercise. It says nothing of the item's place. */
export const newItemId = (random: Random = Math.random): string =>
  randomText('abcdefghijklmnopqrstuvwxyz0123456789', 8, random);

/** A whole number from `min` to `max`, both included. */
export const randomBetween = (min: number, max: number, random: Random): number =>
  min + Math.floor(random() * (max - min + 1));

export const shuffled = <T>(items: readonly T[], random: Random): T[] =>
  items
    .map((item) => ({ item, rank: random() }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
