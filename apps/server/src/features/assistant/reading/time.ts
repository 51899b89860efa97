import { sessionPlanFields } from '@icc/api';
import { daysAfter } from '@icc/domain/wall-time';
import type { TimeReply } from './replies';
import { Unusable } from './salvage';

// Every time here is a wall time: what the institute's clocks show, as 2027-03-26T18:00.

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const USUAL_TIME = '18:00';
const MOST_DAYS = 366;

const dateOf = (wallTime: string) => wallTime.slice(0, 10);

function dateNamed(day: string, now: string): string {
  if (day === 'today') return dateOf(now);
  if (day === 'tomorrow') return dateOf(daysAfter(now, 1));
  if (WEEKDAYS.includes(day)) {
    // On a Friday, "Friday" is a week away: people call this one "today".
    const ahead = (WEEKDAYS.indexOf(day) - new Date(`${now}Z`).getUTCDay() + 7) % 7 || 7;
    return dateOf(daysAfter(now, ahead));
  }
  if (!/^\d\d-\d\d$/.test(day)) return day;
  const hasPassed = day < now.slice(5, 10);
  return `${Number(now.slice(0, 4)) + Number(hasPassed)}-${day}`;
}

/** The time that a reply names. What it leaves unsaid comes from `before`, which may be empty. */
export function resolveTime({ day, daysLater, time }: TimeReply, now: string, before: string) {
  if (!day && !daysLater && !time) return before;

  const date = day ? dateNamed(day.trim().toLowerCase(), now) : dateOf(before || now);
  const named = `${date}T${time ? time.padStart(5, '0') : before.slice(11) || USUAL_TIME}`;
  const said = `${day} ${time}`.trim();
  if (!sessionPlanFields.localStart.isValidSync(named) || Math.abs(daysLater) > MOST_DAYS) {
    throw new Unusable('day, daysLater and time must be as described', said);
  }

  const isBareHourGone = !day && !daysLater && !before && named < now;
  const resolved = daysAfter(named, isBareHourGone ? 1 : daysLater);
  if (resolved < now) throw new Unusable(`${resolved} has passed`, said);
  return resolved;
}
