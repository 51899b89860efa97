import { instantOf, wallTimeOf } from '@icc/domain/wall-time';
import { expect, test } from 'vitest';
import { Unusable } from './salvage';
import { resolveTime } from './time';

const THURSDAY = '2027-03-25T15:00';
const resolve = (said, before = '', now = THURSDAY) =>
  resolveTime({ day: '', daysLater: 0, time: '', ...said }, now, before);

test.each([
  [{}, ''],
  [{ day: 'Friday' }, '2027-03-26T18:00'],
  [{ day: 'thursday', time: '9:30' }, '2027-04-01T09:30'],
  [{ day: 'friday', daysLater: 7 }, '2027-04-02T18:00'],
  [{ day: 'tomorrow', time: '00:00' }, '2027-03-26T00:00'],
  [{ daysLater: 14 }, '2027-04-08T18:00'],
  [{ time: '16:00' }, '2027-03-25T16:00'],
  [{ time: '10:00' }, '2027-03-26T10:00'],
  [{ day: '03-25' }, '2027-03-25T18:00'],
  [{ day: '01-10' }, '2028-01-10T18:00'],
  [{ day: '2027-06-01' }, '2027-06-01T18:00'],
])('on a Thursday afternoon, %j is "%s"', (said, time) => {
  expect(resolve(said)).toBe(time);
});

test.each([
  [{}, '2027-03-29T09:00'],
  [{ day: 'sunday' }, '2027-03-28T09:00'],
  [{ time: '11:15' }, '2027-03-29T11:15'],
  [{ daysLater: -1 }, '2027-03-28T09:00'],
])('%j moves Monday at nine to %s', (said, time) => {
  expect(resolve(said, '2027-03-29T09:00')).toBe(time);
});

test.each([
  { day: 'someday' },
  { day: '04-31' },
  { day: '2026-01-01' },
  { day: 'today', time: '08:00' },
  { time: '25:00' },
  { daysLater: 1e9 },
])('%j is sent back to the model', (said) => {
  expect(() => resolve(said)).toThrow(Unusable);
});

test.each([
  ['friday', 'America/Los_Angeles', '2027-03-27T01:00:00.000Z'],
  ['friday', 'Asia/Karachi', '2027-04-02T13:00:00.000Z'],
  ['sunday', 'Europe/Paris', '2027-03-28T16:00:00.000Z'],
])('late on Thursday in Greenwich, %s in %s is %s', (day, zone, instant) => {
  const now = wallTimeOf('2027-03-25T21:00:00Z', zone);
  expect(instantOf(resolve({ day }, '', now), zone)).toBe(instant);
});
