import fc from 'fast-check';
import { directionRuns } from './content-direction';

const runsOf = (words, line) =>
  directionRuns(
    words.map((text) => ({ text })),
    line,
  ).map((run) => run.map(({ text }) => text));

test('a phrase against the line keeps its words, and the gap between them, together', () => {
  expect(runsOf(['Say', 'بسم', '', 'الرحمن', '', 'first'], 'ltr')).toEqual([
    ['Say'],
    ['بسم', '', 'الرحمن'],
    [''],
    ['first'],
  ]);
});

test('no word is lost or moved', () => {
  const words = fc.array(fc.constantFrom('book', 'كتاب', '12', ''));
  fc.assert(
    fc.property(words, fc.constantFrom('ltr', 'rtl'), (given, line) => {
      expect(runsOf(given, line).flat()).toEqual(given);
    }),
  );
});
