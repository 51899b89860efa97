import { bindSigns, splitWords } from './split-words';

test.each([
  ['لَا رَيْبَ ۛ فِيهِ ۛ هُدًى', ['لَا', 'رَيْبَ ۛ', 'فِيهِ ۛ', 'هُدًى']],
  ['۞ إن الله ۩ ۞ قل', ['۞ إن', 'الله ۩', '۞ قل']],
  ['أحد \u06dd١ الله الصمد ﴿٢﴾ لم (3)', ['أحد \u06dd١', 'الله', 'الصمد ﴿٢﴾', 'لم (3)']],
  ['أحد ﴿ ١ ﴾ الله', ['أحد ﴿ ١ ﴾', 'الله']],
  ['ٱلصمد\u00a0٢ لم', ['ٱلصمد\u00a0٢', 'لم']],
  ['عندي ٣ كتب', ['عندي', '٣', 'كتب']],
  [' Il dit : « bonjour » !\n', ['Il', 'dit :', '« bonjour » !']],
  ['2 + 2', ['2', '+', '2']],
  [' ؟ ', []],
])('%s splits into its words', (text, words) => {
  expect(splitWords(text)).toEqual(words);
});

test('signs are bound to their words, and other spaces may still break', () => {
  expect(bindSigns('۞ لا ريب ۛ فيه ﴿٢﴾')).toBe('۞\u00a0لا ريب\u00a0ۛ فيه\u00a0﴿٢﴾');
  expect(bindSigns('عندي ٣ كتب')).toBe('عندي ٣ كتب');
});
