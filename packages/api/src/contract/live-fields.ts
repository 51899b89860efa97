import { integer, LIMITS, oneOf, record, text, uuid } from '@icc/domain';
import { string, type InferType } from 'yup';
import { timestamp } from './fields';

const minutes = integer(5, LIMITS.liveMinutes);

/** What the institute's clocks will read, as in 2027-03-27T10:00. */
const localStart = string()
  .required()
  .matches(/^2\d{3}-\d\d-\d\dT\d\d:\d\d$/)
  .test('date', (typed) => new Date(`${typed}Z`).toJSON() === `${typed}:00.000Z`);

export const sessionPlanFields = {
  classId: uuid(),
  title: text(LIMITS.title),
  localStart,
  minutes,
  /** 1 for a class that happens once. */
  weeks: integer(1, LIMITS.liveWeeks),
};
export type SessionPlan = InferType<ReturnType<typeof record<typeof sessionPlanFields>>>;

export const liveSessionSchema = record({
  id: uuid(),
  /** May be empty. */
  title: text(LIMITS.title),
  status: oneOf(['scheduled', 'open', 'ended']),
  startsAt: timestamp(),
  minutes,
});
export type LiveSession = InferType<typeof liveSessionSchema>;
