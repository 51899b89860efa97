import { weekdayOf, type HifzPlan, type PortionKind } from '@icc/domain';
import type { Card } from './card';
import { PAGE, type Mushaf } from './mushaf';
import { pagesNeeded, pressingSize } from './round';

const RECENT_LESSONS = 7;

function firstRecentDay({ weekdays }: HifzPlan, today: number) {
  let day = today;
  for (let lessons = 0; lessons < RECENT_LESSONS;)
    if (weekdays.includes(weekdayOf(--day))) lessons++;
  return day;
}

interface RevisionDay {
  day: number;
  /** The kinds that are still to be chosen, and the size of any that isn't. */
  open: readonly PortionKind[];
  taken: number;
}

/** A day's sabqi and manzil, which together never exceed the plan's amount. */
export function chooseRevision(
  mushaf: Mushaf,
  cards: Card[],
  plan: HifzPlan,
  { day, open, taken }: RevisionDay,
) {
  const recentFrom = firstRecentDay(plan, day);
  const kindOf = ({ learntOn }: Card) => (learntOn >= recentFrom ? 'sabqi' : 'manzil');
  const isOpen = (card: Card) => card.heardOn < day && open.includes(kindOf(card));
  const chosen = new Set<Card>();
  let room = plan.revisionPages * PAGE - taken;

  /** In order, until it has the size wanted or the next doesn't fit. */
  function take(candidates: Card[], wanted: number) {
    const enough = room - wanted;
    for (const card of candidates) {
      if (chosen.has(card) || !isOpen(card)) continue;
      if (room <= enough || mushaf.sizeOf(card) > room) return;
      chosen.add(card);
      room -= mushaf.sizeOf(card);
    }
  }

  const oldestFirst = [...cards].sort((a, b) => a.heardOn - b.heardOn);
  // FSRS's chance of recall falls as this rises.
  const fading = (card: Card) => (day - card.heardOn) / card.stability;
  const due = cards.filter(({ dueOn }) => dueOn <= day).sort((a, b) => fading(b) - fading(a));
  const weak = due.filter(({ isWeak }) => isWeak);
  const recent = cards.filter((card) => kindOf(card) === 'sabqi');
  const newestFirst = [...recent].sort((a, b) => b.learntOn - a.learntOn);
  const old = cards.filter((card) => kindOf(card) === 'manzil');

  // Where the round can't be kept anyway, chasing it would only starve what is new or weak.
  if (plan.revisionPages >= pagesNeeded(mushaf, cards, plan)) {
    take(oldestFirst, pressingSize(mushaf, oldestFirst, plan, day));
  }
  take(weak, room / 2);
  take(newestFirst, room / 2);
  take(due, room / 2);
  // The rest is one unbroken run, as a manzil is recited, from the page that has waited longest.
  const next = oldestFirst.find((card) => kindOf(card) === 'manzil' && !chosen.has(card));
  const start = next ? old.indexOf(next) : 0;
  take([...old.slice(start), ...old.slice(0, start)], room);
  take(newestFirst, room);

  const isChosen = (card: Card) => chosen.has(card);
  const sabqi = recent.filter(isChosen).sort((a, b) => a.learntOn - b.learntOn);
  return { sabqi, manzil: old.filter(isChosen) };
}
