import { ayatIn, dayOf, weekdayOf } from '@icc/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import '../../domain/test/seed-properties';
import { seededRandom } from '../../domain/test/seeded-random';
import { EVERY_DAY, knowing, mushaf, planOf, sizeOf } from '../test/mushaf';
import { PAGE, pagesNeeded, recite } from '.';
import { chooseRevision } from './revision';
import { chooseSabaq } from './sabaq';

const FIRST_DAY = dayOf('2027-01-04');

/** Every portion is heard on its day. `heeds` is a teacher who raises the amount when told to. */
function liveAYear({ juzKnown, slipsPerPage = 0.3, heeds = false, seed = 1, ...details }) {
  const random = seededRandom(seed);
  const plan = planOf(details);
  let cards = knowing(mushaf.outline.slice(30 - juzKnown).flat(), FIRST_DAY);
  const lastHeard = new Map(ayatIn(cards).map((aya) => [aya, FIRST_DAY]));
  const year = { excess: 0, longestGap: 0, wasTold: false };
  const noteGap = (day, aya) =>
    (year.longestGap = Math.max(year.longestGap, day - (lastHeard.get(aya) ?? day)));

  for (let day = FIRST_DAY; day < FIRST_DAY + 365; day++) {
    if (!plan.weekdays.includes(weekdayOf(day))) continue;
    const needed = pagesNeeded(mushaf, cards, plan);
    year.wasTold ||= needed > plan.revisionPages;
    if (heeds) plan.revisionPages = Math.max(plan.revisionPages, needed);

    const revision = chooseRevision(mushaf, cards, plan, {
      day,
      open: ['sabqi', 'manzil'],
      taken: 0,
    });
    const size = sizeOf([...revision.sabqi, ...revision.manzil]);
    year.excess = Math.max(year.excess, size - plan.revisionPages * PAGE);

    const portions = { sabaq: chooseSabaq(mushaf, cards, plan), ...revision };
    for (const [kind, ranges] of Object.entries(portions)) {
      const ayat = ayatIn(ranges);
      const slips = ayat.filter(() => random() < slipsPerPage / 10);
      const rating = ['repeat', 'shaky', 'excellent'][Math.floor(random() * 10)] ?? 'good';
      cards = recite(mushaf, cards, { day, kind, ranges, rating, slips });
      if (kind === 'sabaq' && rating === 'repeat') continue;
      for (const aya of ayat) {
        noteGap(day, aya);
        lastHeard.set(aya, day);
      }
    }
  }
  for (const aya of lastHeard.keys()) noteGap(FIRST_DAY + 365, aya);
  expect(ayatIn(cards)).toEqual([...lastHeard.keys()].sort((a, b) => a - b));
  return year;
}

describe('in a simulated year', () => {
  test.each([
    ['a beginner', { juzKnown: 0, newLines: 3, revisionPages: 3, weekdays: [1, 2, 3, 4, 5] }],
    ['a weekend pupil', { juzKnown: 1, newLines: 5, revisionPages: 5, weekdays: [0, 6] }],
    ['a full-time student', { juzKnown: 10, newLines: 15, revisionPages: 20 }],
    ['a hafiz who slips often', { juzKnown: 30, revisionPages: 11, slipsPerPage: 3 }],
  ])('%s stays within the amount, and meets every aya within 60 days', (_name, student) => {
    const year = liveAYear(student);
    expect(year).toMatchObject({ excess: 0, wasTold: false });
    expect(year.longestGap).toBeLessThanOrEqual(60);
  });

  test('an amount that is too small is still kept to, and the teacher is told', () => {
    const year = liveAYear({ juzKnown: 30, revisionPages: 5 });
    expect(year).toMatchObject({ excess: 0, wasTold: true });
    expect(year.longestGap).toBeGreaterThan(60);
    expect(pagesNeeded(mushaf, knowing(mushaf.wholeSuras, FIRST_DAY), planOf())).toBe(11);
  });

  test('the amount that a teacher is told is always enough', { timeout: 120_000 }, () => {
    const students = fc.record({
      juzKnown: fc.oneof(fc.nat(2), fc.nat(30)),
      direction: fc.constantFrom('fromNas', 'fromBaqara'),
      newLines: fc.nat(20),
      weekdays: fc.subarray(EVERY_DAY, { minLength: 1 }),
      slipsPerPage: fc.constantFrom(0, 0.3, 3),
      seed: fc.nat(),
    });
    const keepsBothPromises = fc.property(students, (student) => {
      const year = liveAYear({ ...student, revisionPages: 1, heeds: true });
      expect(year.excess).toBe(0);
      expect(year.longestGap).toBeLessThanOrEqual(60);
    });
    fc.assert(keepsBothPromises, { numRuns: 20 });
  });
});
