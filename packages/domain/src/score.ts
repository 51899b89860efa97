import Fraction from 'fraction.js';
import type { AutoMark } from './kinds';

export const ATTEMPT_STATUSES = [
  'draft',
  'submitted',
  'autoMarked',
  'awaitingReview',
  'graded',
  'handedBack',
] as const;

export interface ScoredItem {
  points: number;
  auto: Pick<AutoMark, 'earned' | 'outOf'> | null;
  /** Points given by a teacher, which stand above the automatic mark. */
  grade?: number | null;
  /** It has no mark until it is done again. */
  isHandedBack?: boolean;
}

export interface TestScore {
  /** Over the items marked so far; null where those carry no points. */
  percent: number | null;
  isFinal: boolean;
}

/** Exact, and rounded half up once: 23 of 40 is 58, where floating point gives 57. */
export const percentOf = (part: Fraction | number, whole: number): number =>
  new Fraction(part).mul(100).div(whole).round().valueOf();

/** The points that an item has earned; null while it awaits the teacher. */
export function itemScore({ points, auto, grade, isHandedBack }: ScoredItem): Fraction | null {
  if (isHandedBack) return null;
  if (typeof grade === 'number') return new Fraction(String(grade));
  return auto && new Fraction(points * auto.earned, auto.outOf);
}

export function testScore(items: readonly ScoredItem[]): TestScore {
  const marked = items
    .map((item) => ({ score: itemScore(item), points: item.points }))
    .filter(({ score }) => score);
  const earned = marked.reduce((sum, { score }) => sum.add(score ?? 0), new Fraction(0));
  const possible = marked.reduce((sum, { points }) => sum + points, 0);
  return {
    percent: possible === 0 ? null : percentOf(earned, possible),
    isFinal: marked.length === items.length,
  };
}

export const OUTCOMES = ['right', 'partly', 'wrong', 'awaiting', 'handedBack'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export function outcomeOf({ points, auto, grade, isHandedBack }: ScoredItem): Outcome {
  if (isHandedBack) return 'handedBack';
  const mark = typeof grade === 'number' ? { earned: grade, outOf: points } : auto;
  if (!mark) return 'awaiting';
  if (mark.earned >= mark.outOf) return 'right';
  return mark.earned > 0 ? 'partly' : 'wrong';
}
