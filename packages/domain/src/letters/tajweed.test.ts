import { fallsBetween } from './tajweed';

test.each([
  ['izhar', 'كُفُوًا أَحَدٌۢ'],
  ['idghamWithGhunna', 'فَمَن يَعْمَلْ'],
  ['idghamWithoutGhunna', 'يَكُن لَّهُۥ'],
  ['iqlab', 'مَنۢ بَخِلَ'],
  ['ikhfa', 'نَارًا ذَاتَ'],
  ['izharShafawi', 'لَمْ يَلِدْ'],
  ['idghamShafawi', 'أَطْعَمَهُم مِّن'],
  ['ikhfaShafawi', 'تَرْمِيهِم بِحِجَارَةٍ'],
  ['maddMunfasil', 'إِنَّآ أَعْطَيْنَـٰكَ'],
])('%s falls between the words of %s', (rule, words) => {
  const [first, second] = words.split(' ');
  expect(fallsBetween(rule, first, second)).toBe(true);
});

test('a nun with a vowel of its own starts no rule', () => {
  expect(fallsBetween('ikhfa', 'كَانَ', 'تَوَّابًا')).toBe(false);
});
