import fc from 'fast-check';
import { readNumber } from './read-number';

test.each([
  ['\u200f ٣٫٥ ', 3.5],
  ['.5', 0.5],
  ['7.', 7],
  ['+7', 7],
  ['– 7', -7],
  ['0,125', 0.125],
  ['3.142', 3.142],
  ['٣٫١٤٢', 3.142],
  ['1234,567', 1234.567],
  ['6\u202f236', 6236],
  ['1,000,000', 1e6],
  ['1,00,000', 1e5],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
])('%s is read as %d', (typed, value) => {
  expect(readNumber(typed).value.valueOf()).toBe(value);
});

test.each([
  [' \u200f', 'empty'],
  ['1,000', 'ambiguous'],
  ['-٦،٢٣٦', 'ambiguous'],
  ...['-', '.', '--1', '1e3', '0x10', 'Infinity', '1/2', '2²', '1,2,3', '12 34'].map((typed) => [
    typed,
    'invalid',
  ]),
])('%s is %s', (typed, status) => {
  expect(readNumber(typed)).toEqual({ status });
});

test('a number longer than any key is refused', () => {
  expect(readNumber('9'.repeat(401))).toEqual({ status: 'invalid' });
});

test('any mix of digits and signs gets a status', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'01٢۳.,٫،٬ -+e') }), (typed) => {
      expect(['number', 'empty', 'ambiguous', 'invalid']).toContain(readNumber(typed).status);
    }),
    { numRuns: 1000 },
  );
});
