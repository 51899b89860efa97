import { fractionOf, problemsOf } from '../../test/marks';
import { LIMITS, parse } from '..';
import { reordering, reorderingFrom } from './reordering';

function scoreOf(sentence, places) {
  const content = reorderingFrom(sentence);
  return fractionOf('reordering', content, {
    order: places.map((place) => content.key.order[place]),
  });
}

test('a repeated word can be laid in either of its places', () => {
  expect(scoreOf('كَلَّآ إِذَا دُكَّتِ ٱلْأَرْضُ دَكًّا دَكًّا', [0, 1, 2, 3, 5, 4])).toBe('6/6');
});

test('words that differ in a vowel are not interchangeable', () => {
  expect(scoreOf('مَنْ مِنْ', [1, 0])).toBe('0/2');
});

test('one tile laid in every place earns one place', () => {
  expect(scoreOf('لا لا لا', [0, 0, 0])).toBe('1/3');
});

test('no tile shows where the sentence ends, and the teacher keeps what they typed', () => {
  const { question, key } = reorderingFrom('أين  الكتاب ؟ ');
  expect(question.tiles.map(({ text }) => text.ar)).toEqual(['أين', 'الكتاب']);
  expect(key.sentence).toBe('أين  الكتاب ؟ ');
});

test('a sentence of too many words can be saved but not published', () => {
  const content = reorderingFrom('لا '.repeat(LIMITS.tiles + 1));
  expect(parse(reordering.question, content.question).ok).toBe(true);
  expect(problemsOf('reordering', content)).toEqual(['tooLong']);
});
