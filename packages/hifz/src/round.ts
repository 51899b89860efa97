import { weekdayOf, type HifzPlan } from '@icc/domain';
import { LONGEST_GAP_DAYS, type Card } from './card';
import { PAGE, sum, type Mushaf } from './mushaf';

// The round takes a student through all that they know, oldest first, within the longest gap.

type Week = Pick<HifzPlan, 'weekdays'>;

/** The days of study after `day`, up to and including `last`. */
function studyDays({ weekdays }: Week, day: number, last: number) {
  let count = 0;
  for (let next = day + 1; next <= last; next++) if (weekdays.includes(weekdayOf(next))) count++;
  return count;
}

/** Kept in hand, for the day on which the next page doesn't fit. */
const SPARE_DAYS = 1;

/** How far the round must move on each day of study. */
function strideOf(mushaf: Mushaf, cards: Card[], week: Week) {
  const counts = week.weekdays.map((weekday) => {
    const day = weekday - weekdayOf(0) + 7;
    return studyDays(week, day, day + LONGEST_GAP_DAYS);
  });
  return sum(cards.map(mushaf.sizeOf)) / (Math.min(...counts) - SPARE_DAYS);
}

/**
 * The daily amount with which everything is sure to return in time. Passages are never cut to fit,
 * so a day may leave up to a page unused, though no two days together leave half.
 */
export function pagesNeeded(mushaf: Mushaf, cards: Card[], week: Week): number {
  const stride = strideOf(mushaf, cards, week);
  return Math.ceil(Math.min(stride + PAGE, 2 * stride) / PAGE);
}

/** How much of the oldest can't wait for tomorrow. After an absence it catches up by degrees. */
export function pressingSize(mushaf: Mushaf, oldestFirst: Card[], week: Week, day: number) {
  const stride = strideOf(mushaf, oldestFirst, week);
  const sizeUpTo = new Map<number, number>();
  let size = 0;
  for (const card of oldestFirst) sizeUpTo.set(card.heardOn, (size += mushaf.sizeOf(card)));
  const shortfalls = [...sizeUpTo].map(
    ([heardOn, owed]) =>
      owed - stride * (studyDays(week, day, heardOn + LONGEST_GAP_DAYS) - SPARE_DAYS),
  );
  return Math.min(Math.max(0, ...shortfalls), 2 * stride);
}
