import fc from 'fast-check';
import { samples } from '../../test/samples';
import { exerciseSchema, integer, KINDS, list, parse, record, text } from '..';

const schema = record({ name: text(5), marks: list(integer(0, 9), 2) });

test('fields that the schema does not declare are dropped', () => {
  const parsed = parse(schema, { name: 'Ali', marks: [1], score: 100 });
  expect(parsed).toEqual({ ok: true, value: { name: 'Ali', marks: [1] } });
});

test('a refusal names the field, the rule and the limit, and never quotes the input', () => {
  expect(parse(schema, { name: 'Maryam', marks: [] }).violation).toEqual({
    path: 'name',
    rule: 'max',
    limit: 5,
  });
});

test('no value is converted to another type', () => {
  expect(parse(schema, { name: 'Ali', marks: ['1'] }).violation).toEqual({
    path: 'marks[0]',
    rule: 'typeError',
  });
});

test('a list past its limit is refused without being read', () => {
  const marks = [1, 2, 3, 4];
  const read = jest.fn();
  Object.defineProperty(marks, 3, { get: read });
  expect(parse(schema, { name: '', marks }).violation).toEqual({
    path: 'marks',
    rule: 'max',
    limit: 2,
  });
  expect(read).not.toHaveBeenCalled();
});

test('NUL and half a surrogate pair are dropped, and a whole pair is kept', () => {
  expect(parse(schema, { name: 'a\0\ud800𞸀', marks: [] }).value.name).toBe('a𞸀');
});

test('a deeply nested value is refused like any other of the wrong type', () => {
  const name = Array.from({ length: 50_000 }).reduce((inner) => [inner], []);
  expect(parse(schema, { name, marks: [] }).violation).toEqual({ path: 'name', rule: 'typeError' });
});

test('any JSON in any field of an exercise gets a verdict, never an exception', () => {
  const field = fc.constantFrom('kind', 'prompt', 'points', 'question', 'key');
  fc.assert(
    fc.property(fc.constantFrom(...KINDS), field, fc.jsonValue(), (kind, name, value) => {
      expect(() =>
        parse(exerciseSchema, { ...samples[kind].exercise, [name]: value }),
      ).not.toThrow();
    }),
    { numRuns: 300 },
  );
});
