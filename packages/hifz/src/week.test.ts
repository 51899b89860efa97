import { ayatIn, cite, dateOf, dayOf, splitForRecording, splitWords } from '@icc/domain';
import { PORTION_KINDS, RATINGS } from '@icc/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allSuras } from '../../../apps/server/src/features/quran/text';
import { knowing, mushaf, planOf, sizeOf } from '../test/mushaf';
import { changeBetween, changeKnown, knownRanges, PAGE, planWeek, recite, revert } from '.';

const MONDAY = '2027-01-04';
const day = dayOf(MONDAY);
const AL_BAQARA = { sura: 2, from: 1, to: 286 };

const weekOf = ({ plan, ...standing } = {}, today = MONDAY) =>
  planWeek(
    mushaf,
    { plan: planOf(plan), cards: [], portions: [], adjustments: [], watched: [], ...standing },
    today,
  );

const named = (portions, wanted) =>
  portions.filter(({ kind }) => kind === wanted).map(({ ranges }) => cite(ranges, 'en'));

const sabaqAyat = (plan) =>
  ayatIn(weekOf({ plan }).flatMap(({ kind, ranges }) => (kind === 'sabaq' ? ranges : [])));

test('the mushaf has 6,236 ayat in 30 juz, and the aya of debt fills its page', () => {
  expect(mushaf.outline).toHaveLength(30);
  expect(ayatIn(mushaf.outline.flat())).toHaveLength(6236);
  expect(mushaf.sizeOf({ sura: 2, from: 282, to: 282 })).toBe(PAGE);
});

test('only suras that follow one another are cited as a run', () => {
  const ranges = [{ sura: 2, from: 6, to: 6 }, ...mushaf.wholeSuras.slice(-3)].map(mushaf.cited);
  expect(cite(ranges, 'en')).toMatch(/^Al-Baqara\s6 · Al-Ikhlas\s1\W+4 … An-Nas\s1\W+6$/);
});

test('from an-Nas, the suras come in reverse and their ayat forward', () => {
  const ayat = sabaqAyat({ start: { sura: 79, aya: 40 }, newLines: 10 });
  const expected = [
    { sura: 79, from: 40, to: 46 },
    { sura: 78, from: 1, to: 40 },
    { sura: 77, from: 1, to: 3 },
  ];
  expect(ayat.slice(0, 50)).toEqual(ayatIn(expected));
});

test('from al-Baqara, an aya longer than the pace is a lesson by itself', () => {
  const plan = { direction: 'fromBaqara', start: { sura: 2, aya: 282 }, newLines: 3 };
  expect(sabaqAyat(plan).slice(0, 6)).toEqual([2282, 2283, 2284, 2285, 2286, 3001]);
  expect(weekOf({ plan })[0]).toMatchObject({ lines: 15, juz: [3] });
});

test("one day's sabaq is the next day's sabqi, and a day off has nothing", () => {
  const week = weekOf({ plan: { weekdays: [1, 3] } });
  expect([...new Set(week.map(({ date }) => date))]).toEqual([MONDAY, '2027-01-06', '2027-01-11']);
  expect(named(week, 'sabqi')[0]).toBe(named(week, 'sabaq')[0]);
});

test('a sabaq comes again if it failed or was missed, but not while its recording waits', () => {
  const [first] = weekOf();
  const nextAfter = (outcome) =>
    weekOf({ portions: [{ ...first, ...outcome }] }, dateOf(day + 1)).find(
      ({ date }) => date > MONDAY,
    ).ranges[0].sura;
  expect([{ rating: 'repeat' }, {}, { isSent: true }].map(nextAfter)).toEqual([114, 114, 113]);
});

test('the manzil runs on unbroken from day to day', () => {
  const week = weekOf({
    plan: { newLines: 0, revisionPages: 5 },
    cards: knowing([AL_BAQARA], day),
  });
  const ayat = ayatIn(week.flatMap(({ ranges }) => ranges));
  expect(week.map(({ ranges }) => ranges.length)).toEqual(Array(8).fill(1));
  expect(ayat).toEqual(ayatIn([AL_BAQARA]).slice(0, ayat.length));
});

test('a page with slips returns the next day, and then sooner than its neighbours', () => {
  const manzil = { kind: 'manzil', ranges: [AL_BAQARA], rating: 'good' };
  const cards = recite(mushaf, knowing([AL_BAQARA], day), { ...manzil, day, slips: [2255, 2255] });
  const [next] = weekOf(
    { plan: { newLines: 0, revisionPages: 3 }, cards, watched: [2255003] },
    dateOf(day + 1),
  );
  expect(next.watched).toEqual([2255003]);

  const mended = recite(mushaf, cards, { ...manzil, day: day + 1, slips: [] });
  const [soonest, other] = mended.sort((a, b) => a.dueOn - b.dueOn);
  expect(soonest).toMatchObject({ from: 253, to: 256, isWeak: false });
  expect(soonest.dueOn - day).toBeLessThan((other.dueOn - day) / 3);
});

test('a recording that is marked after a later hearing leaves that hearing standing', () => {
  const manzil = { kind: 'manzil', ranges: [AL_BAQARA], rating: 'good' };
  const heard = { ...manzil, day: day + 2, slips: [2255] };
  const cards = recite(mushaf, knowing([AL_BAQARA], day), heard);
  for (const kind of ['manzil', 'sabaq']) {
    expect(recite(mushaf, cards, { ...manzil, kind, day, slips: [] })).toEqual(cards);
  }
});

test('hearings that are taken back in any order neither double an aya nor lose a known one', () => {
  const hearing = fc.record({
    kind: fc.constantFrom(...PORTION_KINDS),
    rating: fc.constantFrom(...RATINGS),
    day: fc.integer({ min: day, max: day + 3 }),
    from: fc.integer({ min: 1, max: 30 }),
    length: fc.nat(15),
  });
  const steps = fc.array(fc.oneof(hearing, fc.nat(3)), { maxLength: 12 });
  const property = fc.property(steps, (taken) => {
    let cards = knowing([{ sura: 2, from: 1, to: 16 }], day);
    const changes = [];
    for (const step of taken) {
      const before = cards;
      if (typeof step === 'number') cards = changes.splice(step, 1).reduce(revert, cards);
      else {
        const ranges = [{ sura: 2, from: step.from, to: step.from + step.length }];
        cards = recite(mushaf, before, { ...step, ranges, slips: [] });
        changes.push(changeBetween(before, cards));
      }
      expect(ayatIn(cards)).toEqual([...new Set(ayatIn(cards))]);
      expect(ayatIn(cards).slice(0, 16).at(-1)).toBe(2016);
    }
  });
  fc.assert(property, { seed: 8, numRuns: 1_000 });
});

test("a teacher's own sabqi leaves the manzil what remains of the amount", () => {
  const adjustments = [{ date: MONDAY, kind: 'sabqi', ranges: [{ sura: 67, from: 1, to: 30 }] }];
  const plan = { newLines: 0, revisionPages: 4 };
  const week = weekOf({ plan, cards: knowing([AL_BAQARA], day), adjustments });
  const today = week.filter(({ date }) => date === MONDAY);
  expect(today.map(({ ranges }) => ranges[0].sura)).toEqual([67, 2]);
  expect(sizeOf(today.flatMap(({ ranges }) => ranges))).toBeLessThanOrEqual(4 * PAGE);
});

test('revision declares nothing memorised, and a hearing can be taken back', () => {
  const before = knowing([{ sura: 2, from: 1, to: 20 }], day);
  const heard = { day, ranges: [{ sura: 2, from: 10, to: 30 }], rating: 'good', slips: [] };
  expect(knownRanges(recite(mushaf, before, { ...heard, kind: 'manzil' }))).toEqual(
    knownRanges(before),
  );

  const after = recite(mushaf, before, { ...heard, kind: 'sabaq' });
  expect(knownRanges(after)).toEqual([{ sura: 2, from: 1, to: 30 }]);
  expect(revert(after, changeBetween(before, after))).toEqual(before);
});

test('changing what is known keeps what was passed meanwhile', () => {
  const [ikhlas, falaq, nas] = mushaf.wholeSuras.slice(-3);
  const change = { before: [nas], after: [ikhlas], day };
  expect(knownRanges(changeKnown(mushaf, knowing([falaq, nas], day), change))).toEqual([
    ikhlas,
    falaq,
  ]);
});

test('the whole Quran splits between ayat into even takes of at most 150 words', async () => {
  const passages = (await allSuras()).map(({ number, ayat }) => ({ sura: number, ayat }));
  const parts = splitForRecording(passages).map((part) => part.flatMap(({ ayat }) => ayat));
  const words = parts.map((ayat) => ayat.flatMap(({ text }) => splitWords(text)).length);
  expect(parts.flat()).toEqual(passages.flatMap(({ ayat }) => ayat));
  expect(Math.max(...words)).toBeLessThanOrEqual(150);
  expect(splitForRecording([passages[77]]).map(([{ ayat }]) => ayat.length > 10)).toEqual([
    true,
    true,
  ]);
});
