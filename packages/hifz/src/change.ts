import type { Card } from './card';
import { firstAya, inMushafOrder, overlap } from './memory';

/** What one hearing did to the cards. */
export interface MemoryChange {
  removed: Card[];
  added: Card[];
}

export const changeBetween = (before: Card[], after: Card[]): MemoryChange => ({
  removed: before.filter((card) => !after.includes(card)),
  added: after.filter((card) => !before.includes(card)),
});

const isSame = (a: Card, b: Card) =>
  firstAya(a) === firstAya(b) && a.to === b.to && a.dueOn === b.dueOn && a.heardOn === b.heardOn;

/** Takes a change back, except on passages that have been heard again since. */
export function revert(cards: Card[], { removed, added }: MemoryChange): Card[] {
  const movedOn = added.filter((made) => !cards.some((card) => isSame(card, made)));
  const isLost = (card: Card) => movedOn.some((other) => overlap(card, other));
  const lost = removed.filter(isLost);
  const stays = (card: Card) =>
    !added.some((made) => isSame(card, made)) || lost.some((other) => overlap(card, other));
  const staying = cards.filter(stays);
  const returns = (card: Card) => !isLost(card) && !staying.some((other) => overlap(card, other));
  return [...staying, ...removed.filter(returns)].sort(inMushafOrder);
}
