import { samples } from '../../test/samples';
import { isAutoMarked, kinds, KINDS, markAnswer, memoryRecallFrom, vowellingFrom } from '../kinds';
import { mistakesIn } from './mistakes';

const reader = { language: 'en', courseLanguage: 'en' };
const item = (id) => ({ id, text: { en: id } });
const links = (pairs) => ({
  links: Object.entries(pairs).map(([itemId, targetId]) => ({ itemId, targetId })),
});

const mistakesOf = (exercise, answer) =>
  mistakesIn(exercise, { answer, parts: markAnswer(exercise, answer).parts }, reader);

test.each(KINDS.filter(isAutoMarked))('a right answer to %s holds no mistake', (kind) => {
  const { exercise } = samples[kind];
  expect(mistakesOf(exercise, kinds[kind].solution(exercise))).toEqual([]);
});

test('a wrong choice is named beside the right one', () => {
  const question = { choices: ['door', 'house'].map(item) };
  const exercise = { kind: 'multipleChoice', question, key: { choiceIds: ['door'] } };
  expect(mistakesOf(exercise, { choiceIds: ['house'] })).toEqual([
    { partId: '', given: 'house', expected: 'door' },
  ]);
});

test('sorting names each misplaced item, and none that was left out', () => {
  const exercise = {
    kind: 'sorting',
    question: { items: ['ba', 'ta', 'qaf'].map(item), targets: ['sun', 'moon'].map(item) },
    key: links({ ba: 'moon', ta: 'sun', qaf: 'moon' }),
  };
  expect(mistakesOf(exercise, links({ ba: 'sun', ta: 'sun' }))).toEqual([
    { partId: 'ba', item: 'ba', given: 'sun', expected: 'moon' },
  ]);
});

test('vowelling and recall name only the word that was wrong', () => {
  const vowelling = { kind: 'vowelling', ...vowellingFrom('كَتَبَ وَلَدٌ', 'all') };
  const misread = kinds.vowelling.solution(vowellingFrom('كُتِبَ وَلَدٌ', 'all'));
  expect(mistakesOf(vowelling, misread)).toMatchObject([{ given: 'كُتِبَ', expected: 'كَتَبَ' }]);

  const recall = memoryRecallFrom({ text: 'قل هو الله أحد', openingWords: 1 });
  expect(
    mistakesOf({ kind: 'memoryRecall', ...recall }, { words: ['هو', 'أحد', 'أحد'] }),
  ).toMatchObject([{ given: 'أحد', expected: 'الله' }]);
});
