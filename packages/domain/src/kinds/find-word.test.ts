import { fractionOf, problemsOf, verdictsOf } from '../../test/marks';
import { retypeFindWord } from './find-word';

const question = { text: 'الوَلَدُ فِي البَيْتِ، وَالبِنْتُ فِي البَيْتِ.' };
const finding = (...positions) => ({ question, key: { positions } });
const scoreOf = (content, ...positions) => fractionOf('findWord', content, { positions });

test('a target that repeats can be found in either place, or in both', () => {
  expect([scoreOf(finding(2), 2), scoreOf(finding(2), 5), scoreOf(finding(2), 2, 5)]).toEqual([
    '1/1',
    '1/1',
    '1/1',
  ]);
});

test('where the teacher marked both, one tapped twice is not enough', () => {
  expect(scoreOf(finding(1, 4), 1, 1)).toBe('0/1');
  expect(verdictsOf('findWord', finding(1, 4), { positions: [0, 1] })).toEqual({
    0: 'wrong',
    1: 'right',
    4: 'missed',
  });
});

test('tapping every word earns nothing', () => {
  expect(scoreOf(finding(1), 0, 1, 2, 3, 4, 5)).toBe('0/1');
});

test('a target follows its word when the text is edited', () => {
  expect(retypeFindWord(finding(3), `الآنَ ${question.text}`).key.positions).toEqual([4]);
});

test('a target past the end of the text blocks publishing', () => {
  expect(problemsOf('findWord', finding(9))).toEqual(['noTarget']);
});
