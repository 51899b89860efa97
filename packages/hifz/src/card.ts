import type { AyaRange, Rating } from '@icc/domain';
import { fsrs, Rating as Grades, type FSRSState, type Grade } from 'ts-fsrs';

/** Memorised ayat of one sura and one page, which are revised together. Its days count from 1970. */
export interface Card extends AyaRange, FSRSState {
  heardOn: number;
  dueOn: number;
  /** The day of its sabaq; 0 for what the student knew already. */
  learntOn: number;
  /** Its last recitation had a slip, or was rated below good. */
  isWeak: boolean;
}

export const LONGEST_GAP_DAYS = 60;

const scheduler = fsrs({ enable_short_term: false, maximum_interval: LONGEST_GAP_DAYS });

/** One rating covers many pages, so each page's own slips can only lower it. */
function gradeOf(rating: Rating, slips: number): Grade {
  if (rating === 'repeat' || slips > 1) return Grades.Again;
  if (rating === 'shaky' || slips > 0) return Grades.Hard;
  return rating === 'good' ? Grades.Good : Grades.Easy;
}

function scheduled(before: Card | null, day: number, grade: Grade) {
  const elapsed = day - (before?.heardOn ?? day);
  const state = scheduler.next_state(before, elapsed, grade);
  const isWeak = grade < Grades.Good;
  const wait = isWeak ? 1 : scheduler.next_interval(state.stability, elapsed);
  return { ...state, heardOn: day, dueOn: day + wait, isWeak };
}

export const learnt = (range: AyaRange, day: number, rating: Rating, slips: number): Card => ({
  ...range,
  ...scheduled(null, day, gradeOf(rating, slips)),
  learntOn: day,
});

export const heard = (card: Card, day: number, rating: Rating, slips: number): Card => ({
  ...card,
  ...scheduled(card, day, gradeOf(rating, slips)),
});

export const slipped = (card: Card, day: number): Card => ({
  ...card,
  isWeak: true,
  dueOn: Math.min(card.dueOn, day + 1),
});

/** What a student brings with them is taken to be of middling difficulty, and to hold for a month. */
const BROUGHT: FSRSState = { stability: 30, difficulty: 5 };

export const declared = (range: AyaRange, day: number): Card => ({
  ...range,
  ...BROUGHT,
  heardOn: day - 1,
  dueOn: day + BROUGHT.stability,
  learntOn: 0,
  isWeak: false,
});

/** Neighbours as one card, which is as firm as the less firm of them. */
export const joined = (first: Card, second: Card): Card => ({
  ...(first.stability < second.stability ? first : second),
  from: first.from,
  to: second.to,
});
