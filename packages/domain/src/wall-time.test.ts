import fc from 'fast-check';
import { daysAfter, instantOf, wallTimeOf } from './wall-time';

test.each([
  ['2027-03-27T18:00', 'Europe/Paris', '2027-03-27T17:00:00.000Z'],
  ['2027-03-28T18:00', 'Europe/Paris', '2027-03-28T16:00:00.000Z'],
  ['2027-03-28T18:00', 'Asia/Karachi', '2027-03-28T13:00:00.000Z'],
])('%s in %s is %s', (wallTime, zone, instant) => {
  expect(instantOf(wallTime, zone)).toBe(instant);
  expect(wallTimeOf(instant, zone)).toBe(wallTime);
});

test('a skipped or repeated hour is read as the later instant', () => {
  expect(instantOf('2027-03-28T02:30', 'Europe/Paris')).toBe('2027-03-28T01:30:00.000Z');
  expect(instantOf('2027-10-31T02:30', 'Europe/Paris')).toBe('2027-10-31T01:30:00.000Z');
});

test('a week later is the same time of day, across a clock change', () => {
  expect(daysAfter('2027-03-25T18:00', 7)).toBe('2027-04-01T18:00');
});

test('any time that the clocks show reads back the same', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const dates = fc.date({ min: new Date('2025'), max: new Date('2037'), noInvalidDate: true });
  const readsBack = fc.property(zones, dates, (zone, date) => {
    const shown = wallTimeOf(date.toISOString(), zone);
    expect(wallTimeOf(instantOf(shown, zone), zone)).toBe(shown);
  });
  fc.assert(readsBack, { seed: 1 });
});
