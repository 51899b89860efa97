import fc from 'fast-check';
import { expect, test } from 'vitest';
import { afterSecond, GOOD_RECEPTION } from './reception';

const seconds = (count, health) => Array(count).fill([health]);
const levelAfter = (...spells) => spells.flat().reduce(afterSecond, GOOD_RECEPTION).level;

test('a moment of loss keeps the full picture', () => {
  expect(levelAfter(seconds(2, 'poor'), seconds(6, 'good'), seconds(2, 'poor'))).toBe('good');
});

test('steady loss shrinks the picture, and then suggests audio only', () => {
  expect(levelAfter(seconds(3, 'poor'))).toBe('fair');
  expect(levelAfter(seconds(6, 'poor'))).toBe('weak');
  expect(levelAfter(seconds(60, 'poor'), seconds(15, 'good'))).toBe('fair');
});

test('each failed try at the full picture doubles the wait for the next', () => {
  const once = [...seconds(3, 'poor'), ...seconds(30, 'good')];
  expect(levelAfter(once)).toBe('good');
  expect(levelAfter(once, once)).toBe('fair');
  expect(levelAfter(once, once, seconds(30, 'good'))).toBe('good');
});

test('cuts alone never shrink the picture', () => {
  const history = fc.array(fc.array(fc.constantFrom('good', 'silent', 'dead')));
  fc.assert(
    fc.property(history, (spell) => levelAfter(spell) === 'good'),
    { seed: 1 },
  );
});
