import type { Card } from './card';
import type { Mushaf } from './mushaf';

function stateOf({ isWeak, dueOn }: Card, day: number) {
  if (isWeak) return 'weak';
  return dueOn <= day ? 'due' : 'firm';
}

/** For each juz, its suras with how many of their ayat are firm, due and weak. */
export function mapOf({ outline }: Mushaf, cards: Card[], day: number) {
  const bySura: Card[][] = [];
  for (const card of cards) (bySura[card.sura] ??= []).push(card);
  return outline.map((suras) =>
    suras.map(({ sura, suraName, from, to }) => {
      const part = { sura, suraName, from, to, firm: 0, due: 0, weak: 0 };
      for (const card of bySura[sura] ?? []) {
        const shared = Math.min(card.to, to) - Math.max(card.from, from) + 1;
        if (shared > 0) part[stateOf(card, day)] += shared;
      }
      return part;
    }),
  );
}
