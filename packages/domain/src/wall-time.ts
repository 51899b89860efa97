import { parseAbsolute, parseDateTime, toCalendarDateTime } from '@internationalized/date';

// A wall time is what the clocks of a time zone show, as `2027-03-28T18:00`. An instant is ISO 8601.

export const wallTimeOf = (instant: string, timeZone: string): string =>
  toCalendarDateTime(parseAbsolute(instant, timeZone)).toString().slice(0, 16);

/** An hour that the clocks skip or repeat is read as the later instant, so nobody loses time. */
export const instantOf = (wallTime: string, timeZone: string): string =>
  parseDateTime(wallTime).toDate(timeZone, 'later').toISOString();

/** Counts by the calendar, on which a day may have 23 hours or 25. */
export const daysAfter = (wallTime: string, days: number): string =>
  parseDateTime(wallTime).add({ days }).toString().slice(0, 16);
