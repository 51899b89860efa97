import fc from 'fast-check';
import { matchesNumber } from './matches-number';
import cases from './numeric-cases.json';

test.each(cases)('the model-labelled case is marked $correct: $why', (given) => {
  expect(matchesNumber(given.key, given.tolerance, given.answer)).toBe(given.correct);
});

test.each([
  [1e-7, 0, '0.0000001', true],
  [1e-7, 0, '0', false],
  [-1.5e-7, 1e-8, '-0.00000016', true],
  [1e21, 0, '1000000000000000000000', true],
  [1e21, 0, '1000000000000000000001', false],
  [0.123456789012345, 0, '0.123456789012345', true],
  [-0.5, 0, '-,5', true],
  [1, 0, '1,000', false],
  [1000, 0, '1,000', false],
  [NaN, 0, '0', false],
])('%d ± %d answered %s is %s', (key, tolerance, answer, verdict) => {
  expect(matchesNumber(key, tolerance, answer)).toBe(verdict);
});

test('both ends of the tolerance are right, and the next hundredth is wrong', () => {
  const hundredths = fc.integer({ min: -1e8, max: 1e8 });
  fc.assert(
    fc.property(hundredths, fc.nat(1e4), fc.constantFrom(1, -1), (key, tolerance, side) => {
      const marks = (away) =>
        matchesNumber(key / 100, tolerance / 100, ((key + side * away) / 100).toFixed(2));
      expect([marks(tolerance), marks(tolerance + 1)]).toEqual([true, false]);
    }),
  );
});
