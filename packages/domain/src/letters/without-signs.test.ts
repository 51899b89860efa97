import { withoutSigns } from './without-signs';

test.each([
  ['«كِتَابٌ»،', 'كِتَابٌ'],
  ['رَيْبَ ۛ', 'رَيْبَ'],
  ['أَحَدٌۢ ۝٤', 'أَحَدٌۢ'],
  ['۞ لَّهُۥ', 'لَّهُۥ'],
  ["l'école !", "l'école"],
  ['-5.', '-5'],
  ['50%', '50%'],
])('%s is the word %s', (written, word) => {
  expect(withoutSigns(written)).toBe(word);
});
