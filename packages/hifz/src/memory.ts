import { ayaKey, ayatIn, holds, rangesOf } from '@icc/domain';
import type { AyaRange, PortionKind, Rating } from '@icc/domain';
import { declared, heard, joined, learnt, slipped, type Card } from './card';
import type { Mushaf } from './mushaf';

export type { Card };

export const firstAya = ({ sura, from }: AyaRange) => ayaKey(sura, from);
export const inMushafOrder = (a: AyaRange, b: AyaRange) => firstAya(a) - firstAya(b);

export const knownRanges = (cards: Card[]) => rangesOf(ayatIn(cards));

export const overlap = (a: AyaRange, b: AyaRange) =>
  a.sura === b.sura && a.from <= b.to && b.from <= a.to;

/** A card that lies across the edge of a range is cut there. */
function separate(cards: Card[], ranges: AyaRange[]) {
  const chosen = new Set(ayatIn(ranges));
  const touched = new Set(cards.filter((card) => ranges.some((range) => overlap(card, range))));
  const pieces = (isInside: boolean) =>
    [...touched].flatMap((card) =>
      rangesOf(ayatIn([card]).filter((key) => chosen.has(key) === isInside)).map((range) => ({
        ...card,
        ...range,
      })),
    );
  const untouched = cards.filter((card) => !touched.has(card));
  return { inside: pieces(true), outside: [...untouched, ...pieces(false)] };
}

function without(ranges: AyaRange[], others: AyaRange[]) {
  const dropped = new Set(ayatIn(others));
  return [...new Set(ayatIn(ranges))].filter((key) => !dropped.has(key)).sort((a, b) => a - b);
}

function pageByPage({ pageOf }: Mushaf, ayat: number[]) {
  const pages = new Map<number, number[]>();
  for (const key of ayat) pages.set(pageOf(key), [...(pages.get(pageOf(key)) ?? []), key]);
  return [...pages.values()].flatMap(rangesOf);
}

/** Applies only the difference, so a sabaq that was passed while the form was open stays. */
export function changeKnown(
  mushaf: Mushaf,
  cards: Card[],
  { before, after, day }: { before: AyaRange[]; after: AyaRange[]; day: number },
): Card[] {
  const { outside } = separate(cards, rangesOf(without(before, after)));
  const added = pageByPage(mushaf, without(after, [...before, ...cards]));
  return [...outside, ...added.map((range) => declared(range, day))].sort(inMushafOrder);
}

/** A page that was learnt in several lessons is revised as one, once it is old. */
function joinNeighbours({ pageOf }: Mushaf, cards: Card[]) {
  const pages: Card[] = [];
  for (const card of cards) {
    const last = pages.at(-1);
    const follows = last?.sura === card.sura && last.to + 1 === card.from;
    if (follows && pageOf(firstAya(last)) === pageOf(firstAya(card))) {
      pages.splice(-1, 1, joined(last, card));
    } else pages.push(card);
  }
  return pages;
}

export interface Recitation {
  day: number;
  ranges: AyaRange[];
  /** The aya of each slip. */
  slips: number[];
  /** Both are null for a recitation in a lesson or a homework, of which only the slips count. */
  kind: PortionKind | null;
  rating: Rating | null;
}

/** The cards after a teacher has heard this. Only a sabaq that passes adds to them. */
export function recite(mushaf: Mushaf, cards: Card[], recitation: Recitation): Card[] {
  const { day, ranges, slips, kind, rating } = recitation;
  const slipsIn = (range: AyaRange) => slips.filter((key) => holds(range, key)).length;
  if (!rating) return cards.map((card) => (slipsIn(card) > 0 ? slipped(card, day) : card));

  // A recording may be marked after a later hearing, which says more about what is known today.
  const heardSince = cards.filter(({ heardOn }) => heardOn > day);
  const open = cards.filter(({ heardOn }) => heardOn <= day);
  const { inside, outside } = separate(open, ranges);
  const revised = kind === 'manzil' ? joinNeighbours(mushaf, inside) : inside;
  const isPassedSabaq = kind === 'sabaq' && rating !== 'repeat';
  const added = isPassedSabaq ? without(ranges, [...inside, ...heardSince]) : [];
  return [
    ...heardSince,
    ...outside,
    ...revised.map((card) => heard(card, day, rating, slipsIn(card))),
    ...pageByPage(mushaf, added).map((range) => learnt(range, day, rating, slipsIn(range))),
  ].sort(inMushafOrder);
}
