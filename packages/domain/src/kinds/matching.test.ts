import { fractionOf, problemsOf } from '../../test/marks';
import { samples, SOUND } from '../../test/samples';
import { items, linked, TAKE } from '../../test/samples/sample';

const { question, key } = samples.matching.exercise;
const withTargets = (targets) => ({ question: { ...question, targets }, key });
const swapped = linked({ shams: 'moon', qamar: 'sun', najm: 'star' });

test('partners that read the same are interchangeable', () => {
  const content = withTargets(items({ sun: 'اسم', moon: 'اسم', star: 'فعل' }));
  expect(fractionOf('matching', content, swapped)).toBe('3/3');
});

test('one partner given to every item counts once', () => {
  const content = withTargets(items({ sun: 'اسم', moon: 'اسم', star: 'فعل' }));
  expect(fractionOf('matching', content, linked({ shams: 'sun', qamar: 'sun', najm: 'sun' }))).toBe(
    '1/3',
  );
});

test('the forms of one letter are not interchangeable', () => {
  const content = withTargets(items({ sun: 'عـ', moon: 'ـعـ', star: 'ـع' }));
  expect(fractionOf('matching', content, swapped)).toBe('1/3');
});

test('two sounds without text are not interchangeable', () => {
  const sounds = [
    { id: 'sun', text: {}, audio: SOUND },
    { id: 'moon', text: {}, audio: TAKE },
  ];
  expect(fractionOf('matching', withTargets([...sounds, question.targets[2]]), swapped)).toBe(
    '1/3',
  );
});

test('a spare partner is a decoy, and adds nothing to the total', () => {
  const content = withTargets([...question.targets, ...items({ sky: 'Sky' }, 'en')]);
  expect(problemsOf('matching', content)).toEqual([]);
  expect(fractionOf('matching', content, key)).toBe('3/3');
});

test('two items with one partner block publishing', () => {
  const shared = linked({ shams: 'sun', qamar: 'sun', najm: 'star' });
  expect(problemsOf('matching', { question, key: shared })).toEqual(['unplacedItem']);
});
