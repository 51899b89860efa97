import { fractionOf, problemsOf, verdictsOf } from '../../../test/marks';
import { samples } from '../../../test/samples';
import { kinds, markAnswer } from '..';

describe.each(['fillBlanks', 'dictation', 'tableCompletion'])('%s', (kind) => {
  const { exercise, right, wrong } = samples[kind];
  const { question, key } = exercise;
  const [{ id }] = key.fields;

  test('bare letters are a slip of vowels where the teacher requires them', () => {
    const strict = { ...exercise, key: { ...key, rules: { ...key.rules, vowels: 'required' } } };
    expect(markAnswer(strict, right).parts[0]).toMatchObject({
      verdict: 'wrong',
      slip: { kind: 'vowels' },
    });
  });

  test('an answer that the teacher accepts becomes right in that field alone', () => {
    const widened = { question, key: kinds[kind].accept(key, wrong, id) };
    expect(fractionOf(kind, widened, wrong)).toBe(`1/${key.fields.length}`);
    expect(verdictsOf(kind, widened, right)[id]).toBe('right');
    expect(kinds[kind].solution(widened)).toEqual(kinds[kind].solution(exercise));
  });

  test('accepting an answer again, or an empty one, changes nothing', () => {
    const widened = kinds[kind].accept(key, wrong, id);
    expect(kinds[kind].accept(widened, wrong, id)).toEqual(widened);
    expect(kinds[kind].accept(key, { fields: [] }, id)).toEqual(key);
  });

  test('only the first of two guesses at a field counts', () => {
    expect(verdictsOf(kind, exercise, { fields: [...wrong.fields, ...right.fields] })[id]).toBe(
      'wrong',
    );
  });

  test('a field of spaces is unanswered', () => {
    const fields = right.fields.map((field) => (field.id === id ? { id, text: ' ' } : field));
    expect(kinds[kind].isComplete(question, { fields })).toBe(false);
  });

  test('a field with no right answer blocks publishing', () => {
    expect(problemsOf(kind, { question, key: { ...key, fields: key.fields.slice(1) } })).toEqual([
      'emptyAnswer',
    ]);
  });
});
