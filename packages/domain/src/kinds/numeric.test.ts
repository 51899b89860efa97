import fc from 'fast-check';
import { fractionOf } from '../../test/marks';
import { numeric } from './numeric';

const asking = (value, tolerance = 0) => ({ question: { unit: {} }, key: { value, tolerance } });

test('an answer at the very edge of the tolerance is right', () => {
  expect(fractionOf('numeric', asking(1, 0.1), { text: '١٫١' })).toBe('1/1');
  expect(fractionOf('numeric', asking(1, 0.1), { text: '1.11' })).toBe('0/1');
});

test('an empty answer is not zero', () => {
  expect(fractionOf('numeric', asking(0), { text: '' })).toBe('0/1');
});

test('an ambiguous number is not ready to send', () => {
  expect(numeric.isComplete({ unit: {} }, { text: '1,000' })).toBe(false);
});

test('the correction is a number that a student could type', () => {
  fc.assert(
    fc.property(fc.integer(), fc.integer({ min: -20, max: 5 }), (digits, power) => {
      const content = asking(Number(`${digits}e${power}`));
      expect(fractionOf('numeric', content, numeric.solution(content))).toBe('1/1');
    }),
  );
});
