import { sentenceLines } from './sentence-lines';

const linesOf = (...texts) =>
  sentenceLines({ pieces: texts.map((text, id) => ({ id: `p${id}`, text })) });

test('a gap keeps the punctuation that touches it, and a new line stays a new line', () => {
  expect(linesOf('It is "', null, '".\n', null)).toEqual([
    [['It'], ['is'], ['"', { gapId: 'p1', number: 1 }, '".']],
    [[{ gapId: 'p3', number: 2 }]],
  ]);
});

test('a pause sign stays with the word before it', () => {
  expect(linesOf('ريب \u06db فيه')).toEqual([[['ريب\u00a0\u06db'], ['فيه']]]);
});
