import { ayaOf, ayatIn, dayOf, DAYS_PLANNED, holds } from '@icc/domain';
import { plannedDates, PORTION_KINDS, rangesOf, weekdayOf } from '@icc/domain';
import type { AyaRange, HifzPlan, Portion, PortionKind } from '@icc/domain';
import { firstAya, recite, type Card } from './memory';
import { LINE, sum, type Mushaf } from './mushaf';
import { chooseRevision } from './revision';
import { chooseSabaq } from './sabaq';

/** A teacher's own choice for one portion. With no ranges, there is none that day. */
export interface Adjustment {
  date: string;
  kind: PortionKind;
  ranges: AyaRange[];
}

type Choice = Adjustment & Partial<Pick<Portion, 'isSent' | 'rating'>>;

interface Standing {
  plan: HifzPlan;
  cards: Card[];
  /** Those that the student has been given. */
  portions: Portion[];
  adjustments: Adjustment[];
  /** The keys of their words to watch. */
  watched: number[];
}

function planDay(mushaf: Mushaf, cards: Card[], plan: HifzPlan, date: string, fixed: Choice[]) {
  const day = dayOf(date);
  const fixedAs = (kind: PortionKind) =>
    fixed.find((choice) => choice.date === date && choice.kind === kind);
  if (!plan.weekdays.includes(weekdayOf(day))) {
    return PORTION_KINDS.flatMap((kind) => fixedAs(kind) ?? []);
  }
  const open = PORTION_KINDS.filter((kind) => !fixedAs(kind));
  const revision = [fixedAs('sabqi'), fixedAs('manzil')].flatMap((each) => each?.ranges ?? []);
  const taken = sum(revision.map(mushaf.sizeOf));
  const proposed = {
    sabaq: chooseSabaq(mushaf, cards, plan),
    ...chooseRevision(mushaf, cards, plan, { day, open, taken }),
  };
  return PORTION_KINDS.map(
    (kind): Choice => fixedAs(kind) ?? { date, kind, ranges: rangesOf(ayatIn(proposed[kind])) },
  );
}

/** The cards as they will be if each of these that is still to be heard goes well. */
const hoping = (mushaf: Mushaf, cards: Card[], choices: Choice[]) =>
  choices
    .filter(({ rating }) => !rating)
    .reduce(
      (before, choice) =>
        recite(mushaf, before, { ...choice, day: dayOf(choice.date), rating: 'good', slips: [] }),
      cards,
    );

/**
 * The portions of the coming days, after those of the past week that are still unheard. What is
 * set for today, recorded or heard stays as it is, and the rest follows the record.
 */
export function planWeek(mushaf: Mushaf, standing: Standing, today: string): Portion[] {
  const { plan, portions, adjustments, watched } = standing;
  const given = portions.filter(({ date, isSent, rating }) => date === today || isSent || rating);
  const unheard = portions.filter(
    ({ date, rating }) => !rating && date < today && dayOf(date) > dayOf(today) - DAYS_PLANNED,
  );

  const sent = unheard.filter(({ isSent }) => isSent);
  let cards = hoping(mushaf, standing.cards, sent);
  const coming = plannedDates(today).flatMap((date) => {
    const choices = planDay(mushaf, cards, plan, date, [...given, ...adjustments]);
    cards = hoping(mushaf, cards, choices);
    return choices;
  });

  const todaysSabaq = coming.find(({ date, kind }) => date === today && kind === 'sabaq');
  const covered = [...standing.cards, ...(todaysSabaq?.ranges ?? [])];
  const isOvertaken = ({ kind, ranges }: Portion) =>
    kind === 'sabaq' && ranges.every((range) => covered.some((by) => holds(by, firstAya(range))));

  return [...unheard.filter((portion) => !isOvertaken(portion)), ...coming]
    .filter(({ ranges }) => ranges.length > 0)
    .map(({ date, kind, ranges, isSent = false, rating = null }) => ({
      date,
      kind,
      ranges: ranges.map(mushaf.cited),
      lines: Math.max(Math.round(sum(ranges.map(mushaf.sizeOf)) / LINE), 1),
      juz: mushaf.juzHolding(ranges),
      watched: watched.filter((word) => ranges.some((range) => holds(range, ayaOf(word)))),
      isSent,
      rating,
    }));
}
