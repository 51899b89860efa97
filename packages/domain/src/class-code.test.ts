import fc from 'fast-check';
import { seededRandom } from '../test/seeded-random';
import { classCodeSchema, formatClassCode, newClassCode, normaliseClassCode, parse } from '.';

test('a new code has eight characters without look-alikes, and can be typed as it is shown', () => {
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      const code = newClassCode(seededRandom(seed));
      expect(code).toMatch(/^[^0O1IL2Z5S8BUV]{8}$/);
      expect(normaliseClassCode(formatClassCode(code).toLowerCase())).toBe(code);
    }),
  );
});

test('entry ignores case, spaces, dashes, direction marks and the digit set', () => {
  expect(normaliseClassCode(' \u200fac٣d – ۴7kM ')).toBe('AC3D47KM');
});

test('a code of 6 to 10 letters and digits is taken, and no other', () => {
  const typed = ['ACDEF', 'acd-efg', 'ACDEFGHJKM', 'ACDEFGHJKMN', 'ACDEF!', 'ابتثجح', ''];
  expect(typed.filter((code) => parse(classCodeSchema, code).ok)).toEqual([
    'acd-efg',
    'ACDEFGHJKM',
  ]);
});
