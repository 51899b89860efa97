import { fractionOf, verdictsOf } from '../../test/marks';
import { samples } from '../../test/samples';
import { retypeTajweed, tajweedSpotting, withSpot } from './tajweed-spotting';

const { exercise } = samples.tajweedSpotting;
const tapping = (...taps) => ({ spots: taps.map(([position, rule]) => ({ position, rule })) });
const scoreOf = (...taps) => fractionOf('tajweedSpotting', exercise, tapping(...taps));

test('a false tap joins the targets in the total', () => {
  expect(scoreOf([0, 'ikhfa'], [2, 'ikhfa'], [3, 'qalqala'])).toBe('2/3');
});

test('the right word under the wrong name costs that target and no more', () => {
  expect(scoreOf([0, 'iqlab'], [3, 'qalqala'])).toBe('1/2');
  expect(verdictsOf('tajweedSpotting', exercise, tapping([0, 'iqlab']))).toEqual({
    0: 'wrong',
    3: 'missed',
  });
});

test('a rule that falls between two words is hit on either, and once on both', () => {
  expect(scoreOf([1, 'ikhfa'], [3, 'qalqala'])).toBe('2/2');
  expect(scoreOf([0, 'ikhfa'], [1, 'ikhfa'])).toBe('1/2');
});

test('a rule inside a word is not hit on its neighbour', () => {
  expect(scoreOf([2, 'qalqala'])).toBe('0/3');
});

test('naming every rule on a word counts only the first', () => {
  expect(scoreOf([0, 'iqlab'], [0, 'ikhfa'], [0, 'qalqala'])).toBe('0/2');
});

test("the rules of the key are always offered, in the primer's order", () => {
  const content = {
    question: { ...exercise.question, rules: ['tafkhim'] },
    key: tapping([0, 'qalqala'], [3, 'izhar']),
  };
  expect(tajweedSpotting.disguise(content).question.rules).toEqual(['izhar', 'qalqala', 'tafkhim']);
});

test('a rule follows its word when the text is edited, and can be changed or taken off', () => {
  const { key } = retypeTajweed(exercise, `قُلْ ${exercise.question.text}`);
  expect(key).toEqual(tapping([1, 'ikhfa'], [4, 'qalqala']));
  expect(withSpot(withSpot(key, 1, null), 4, 'tafkhim')).toEqual(tapping([4, 'tafkhim']));
});
