import type { LiveSession } from '@icc/api';
import type { HomeClass } from '../../offline';

/** Those of all of a student's classes, soonest first. */
export const sessionsOf = (classes: HomeClass[], status: LiveSession['status']) =>
  classes
    .flatMap((joined) => joined.liveSessions.map((session) => ({ joined, session })))
    .filter(({ session }) => session.status === status)
    .sort((a, b) => Date.parse(a.session.startsAt) - Date.parse(b.session.startsAt));
