import { fractionOf, problemsOf, verdictsOf } from '../../test/marks';
import { samples } from '../../test/samples';
import { items } from '../../test/samples/sample';
import { seededRandom } from '../../test/seeded-random';
import { multipleChoice } from './multiple-choice';

const { question, key } = samples.multipleChoice.exercise;
const twoRight = { question: { ...question, several: true }, key: { choiceIds: ['book', 'pen'] } };
const offering = (texts) => ({ question: { ...question, choices: items(texts) }, key });

test('several right choices must all be chosen, and no other', () => {
  const scoreOf = (...choiceIds) => fractionOf('multipleChoice', twoRight, { choiceIds });
  expect(scoreOf('pen', 'book')).toBe('1/1');
  expect(scoreOf('book', 'book')).toBe('0/1');
  expect(scoreOf('book', 'pen', 'door')).toBe('0/1');
});

test('each choice made or missed gets a verdict', () => {
  const verdicts = verdictsOf('multipleChoice', twoRight, { choiceIds: ['book', 'door'] });
  expect(verdicts).toEqual({ book: 'right', door: 'wrong', pen: 'missed' });
});

test('choices that read the same block publishing, and other vowels do not', () => {
  expect(problemsOf('multipleChoice', offering({ book: 'كَتَبَ', b: 'كَتَـبَ ' }))).toEqual([
    'sameChoices',
  ]);
  expect(problemsOf('multipleChoice', offering({ book: 'كَتَبَ', b: 'كُتِبَ' }))).toEqual([]);
});

test('the forms of one letter are different choices', () => {
  const forms = offering({ book: 'بـ', medial: 'ـبـ', final: 'ـب', isolated: 'ب' });
  expect(problemsOf('multipleChoice', forms)).toEqual([]);
});

test("the teacher's order is kept on request", () => {
  const content = { question: { ...question, keepOrder: true }, key };
  const { choices } = multipleChoice.disguise(content, seededRandom(1)).question;
  expect(choices.map(({ text }) => text)).toEqual(question.choices.map(({ text }) => text));
});
