import { problemsOf, verdictsOf } from '../../test/marks';

test('false is a key like any other, and no key blocks publishing', () => {
  expect(problemsOf('trueFalse', { question: {}, key: { value: false } })).toEqual([]);
  expect(problemsOf('trueFalse', { question: {}, key: { value: null } })).toEqual([
    'noRightAnswer',
  ]);
});

test('a wrong answer shows which was right', () => {
  const verdicts = verdictsOf(
    'trueFalse',
    { question: {}, key: { value: false } },
    { value: true },
  );
  expect(verdicts).toEqual({ true: 'wrong', false: 'missed' });
});
