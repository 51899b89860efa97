import { array, string, type InferType } from 'yup';
import { citationSchema } from '../content/passage';
import { LIMITS } from '../limits';
import { remembering } from '../remembering';
import { flag, integer, list, oneOf, record } from '../validation/fields';

/** Of the Madina mushaf, by which teachers count. */
export const LINES_PER_PAGE = 15;

/** Under a page it is said in lines, and from there to the nearest half page. */
export const amountOf = (lines: number) =>
  lines < LINES_PER_PAGE
    ? ({ unit: 'lines', count: lines } as const)
    : ({ unit: 'pages', count: Math.round((2 * lines) / LINES_PER_PAGE) / 2 } as const);

/** From an-Nas the suras come in reverse, and the ayat of each still run forward. */
export const HIFZ_DIRECTIONS = ['fromNas', 'fromBaqara'] as const;

export const hifzPlanSchema = record({
  direction: oneOf(HIFZ_DIRECTIONS),
  start: record({ sura: integer(1, 114), aya: integer(1, LIMITS.ayatPerPassage) }),
  /** New lines a day. None pauses new work. */
  newLines: integer(0, LIMITS.newLines),
  /** The most that a day's sabqi and manzil come to together. */
  revisionPages: integer(1, LIMITS.revisionPages),
  /** Sunday is 0. */
  weekdays: list(integer(0, 6), 7).min(1),
});
export type HifzPlan = InferType<typeof hifzPlanSchema>;

/** New, recent and old. */
export const PORTION_KINDS = ['sabaq', 'sabqi', 'manzil'] as const;
export type PortionKind = (typeof PORTION_KINDS)[number];

export const RATINGS = ['repeat', 'shaky', 'good', 'excellent'] as const;
export type Rating = (typeof RATINGS)[number];

/** A recorded portion is marked like any other recitation, out of this. */
export const PORTION_POINTS = 10;

/** What was handed back has no grade. */
export function ratingOf(grade: number | null): Rating {
  if (grade === null || grade < 5) return 'repeat';
  if (grade < 7) return 'shaky';
  return grade < PORTION_POINTS ? 'good' : 'excellent';
}

export const dateSchema = string()
  .required()
  .matches(/^2\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/);

const portionSchema = record({
  date: dateSchema,
  kind: oneOf(PORTION_KINDS),
  ranges: array(citationSchema).required(),
  lines: integer(1, 10_000),
  /** Those that hold its text, in order. */
  juz: list(integer(1, 30), 30),
  /** The `wordKey` of each word in it on which the student has slipped. */
  watched: array(integer(0, Number.MAX_SAFE_INTEGER)).required(),
  /** A recording of it has arrived. */
  isSent: flag(),
  rating: oneOf(RATINGS).nullable(),
});
export type Portion = InferType<typeof portionSchema>;

/** In the order of their dates and kinds. */
export const portionsSchema = array(portionSchema).required();

type Named = Record<'date' | 'kind', string | null>;

export const isSamePortion = (a: Named, b: Named) => a.date === b.date && a.kind === b.kind;

/** One that was to be repeated waits for the teacher again. */
export const asSent = (portion: Portion): Portion => ({
  ...portion,
  isSent: true,
  rating: portion.rating === 'repeat' ? null : portion.rating,
});

/** Today and a whole week after it. */
export const DAYS_PLANNED = 8;

const DAY_MS = 86_400_000;

/** Days since 1970. */
export const dayOf = (date: string) => Date.parse(date) / DAY_MS;
export const dateOf = (day: number) => new Date(day * DAY_MS).toISOString().slice(0, 10);
export const weekdayOf = (day: number) => (day + 4) % 7;

export const plannedDates = (today: string) =>
  Array.from({ length: DAYS_PLANNED }, (_, ahead) => dateOf(dayOf(today) + ahead));

const calendarIn = remembering(
  (timeZone) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    }),
);

export const dateIn = (timeZone: string, time = Date.now()) =>
  calendarIn(timeZone)
    .format(time)
    .replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2');

/** Today's, after any sabaq that was missed. On a day off, those of the next day that has some. */
export function portionsInHand(portions: readonly Portion[], today: string): Portion[] {
  const next = portions.find(({ date }) => date >= today)?.date;
  return portions.filter(({ date, kind, isSent }) =>
    date < today ? kind === 'sabaq' && !isSent : date === next,
  );
}
