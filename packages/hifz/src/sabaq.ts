import type { AyaRange, HifzPlan } from '@icc/domain';
import type { Card } from './card';
import { LINE, type Mushaf } from './mushaf';

/** What is left to learn, from the starting point onwards, and then whatever lies before it. */
function* unknownRanges({ wholeSuras }: Mushaf, cards: Card[], { direction, start }: HifzPlan) {
  const suras = direction === 'fromNas' ? [...wholeSuras].reverse() : wholeSuras;
  const first = suras.findIndex(({ sura }) => sura === start.sura);
  const route = [
    ...suras.slice(first).map((range, place) => (place ? range : { ...range, from: start.aya })),
    ...suras.slice(0, first),
    { sura: start.sura, from: 1, to: start.aya - 1 },
  ];
  for (const { sura, from: opening, to } of route) {
    let from = opening;
    for (const card of cards.filter((each) => each.sura === sura && each.from <= to)) {
      if (card.from > from) yield { sura, from, to: card.from - 1 };
      from = Math.max(from, card.to + 1);
    }
    if (from <= to) yield { sura, from, to };
  }
}

/**
 * The next new ayat, to the nearest line of the pace, and always at least one. A lesson goes on into
 * another sura only to take the whole of it.
 */
export function chooseSabaq(mushaf: Mushaf, cards: Card[], plan: HifzPlan): AyaRange[] {
  if (plan.newLines === 0) return [];
  const lesson: AyaRange[] = [];
  let room = (plan.newLines + 0.5) * LINE;
  for (const range of unknownRanges(mushaf, cards, plan)) {
    if (mushaf.sizeOf(range) >= room) {
      if (lesson.length > 0) break;
      while (range.to > range.from && mushaf.sizeOf(range) >= room) range.to--;
      return [range];
    }
    lesson.push(range);
    room -= mushaf.sizeOf(range);
  }
  return lesson;
}
