import { readsTheSame } from './reads-the-same';

test.each([
  ['فِيهِ ۛ', 'فِيهِ', true],
  ['لَّهُمْ', 'لَهُم', true],
  ['وَلَآ', 'وَلَا', true],
  ['بِهِۦٓ', 'بِهِ', true],
  ['عَلَىٰٓ', 'عَلَى', true],
  ['عَلِيمٌۢ', 'عَلِيمٌ ﴿٧﴾', true],
  ['رب\u0651\u0650', 'رب\u0650\u0651', true],
  ['The', 'the,', true],
  ['مِنْ', 'مَنْ', false],
  ['ٱللَّهُ', 'ٱللَّهِ', false],
  ['كَتَبَ', 'كتب', false],
  ['بْ', 'ب', false],
  ['کی', 'کے', false],
  ['🍎', '🍌', false],
])('whether %s and %s are interchangeable is %s', (a, b, verdict) => {
  expect(readsTheSame(a, b)).toBe(verdict);
  expect(readsTheSame(b, a)).toBe(verdict);
});
