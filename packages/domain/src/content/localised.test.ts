import { localise, localiseRichText, toPlainText, toRichText } from '..';

const reader = { language: 'ur', courseLanguage: 'fr' };

test.each([
  ["the reader's own language comes first", { ur: 'سبق', fr: 'Leçon' }, 'سبق'],
  ["the course's language comes next", { en: 'Lesson', fr: 'Leçon' }, 'Leçon'],
  ['a version of spaces is passed over', { ur: ' ', fr: 'Leçon' }, 'Leçon'],
  ['any version is better than none', { ar: 'درس' }, 'درس'],
  ['no version is empty text', {}, ''],
])('%s', (_outcome, versions, shown) => {
  expect(localise(versions, reader)).toBe(shown);
});

test('formatted text whose paragraphs are empty is passed over too', () => {
  const versions = { ur: toRichText('\n'), fr: toRichText('Un\nDeux') };
  expect(toPlainText(localiseRichText(versions, reader))).toBe('Un\nDeux');
});
