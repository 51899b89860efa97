import fc from 'fast-check';
import { itemScore, outcomeOf, percentOf, testScore } from './score';

const auto = (points, earned, outOf) => ({ points, auto: { earned, outOf } });

test('23 of 40 is 58, where floating point gives 57', () => {
  expect(percentOf(23, 40)).toBe(58);
});

test('every percentage is rounded half up', () => {
  fc.assert(
    fc.property(fc.nat(2000), fc.integer({ min: 1, max: 2000 }), (part, whole) => {
      expect(percentOf(part, whole)).toBe(Math.floor((200 * part + whole) / (2 * whole)));
    }),
  );
});

test('part marks are added exactly and rounded once', () => {
  const items = [auto(1, 1, 3), auto(1, 1, 3), auto(1, 1, 3), auto(5, 0, 1)];
  expect(testScore(items)).toEqual({ percent: 13, isFinal: true });
});

test('a score covers the marked items, and is final once the teacher has marked the rest', () => {
  const recited = { points: 3, auto: null };
  expect(testScore([auto(1, 1, 1), recited])).toEqual({ percent: 100, isFinal: false });
  expect(testScore([auto(1, 1, 1), { ...recited, grade: 1.5 }])).toEqual({
    percent: 63,
    isFinal: true,
  });
});

test('a test worth no points has no score', () => {
  expect(testScore([auto(0, 1, 1)])).toEqual({ percent: null, isFinal: true });
});

test("a teacher's mark stands above the automatic one, even a zero", () => {
  expect(itemScore({ ...auto(2, 1, 1), grade: 0 }).valueOf()).toBe(0);
});

test.each([
  ['right', auto(2, 3, 3)],
  ['partly', auto(2, 1, 3)],
  ['wrong', auto(0, 0, 1)],
  ['awaiting', { points: 2, auto: null }],
  ['partly', { ...auto(2, 0, 1), grade: 0.5 }],
])('the outcome is %s for %j', (outcome, item) => {
  expect(outcomeOf(item)).toBe(outcome);
});
