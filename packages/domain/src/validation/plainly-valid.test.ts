import fc from 'fast-check';
import { number, ref, string } from 'yup';
import { samples } from '../../test/samples';
import { filledText, flag, KINDS, keepDeclared, kinds, parse, record, text } from '..';
import { isPlainlyValid } from './plainly-valid';

const passesYup = (schema, value) => schema.isValidSync(value, { strict: true });

/** Follows `turns` down into the value, and puts `part` where they end. */
function withPart(value, [turn, ...turns], part) {
  const keys = typeof value === 'object' && value !== null ? Object.keys(value) : [];
  if (turn === undefined || keys.length === 0) return part;
  const key = keys[turn % keys.length];
  return Object.assign(Array.isArray(value) ? [] : {}, value, {
    [key]: withPart(value[key], turns, part),
  });
}

test('the answers of every kind but tracing take the short cut', () => {
  const slow = KINDS.filter((kind) => !isPlainlyValid(kinds[kind].answer, samples[kind].right));
  expect(slow).toEqual(['tracing']);
});

test('it never passes what yup refuses, and parsing agrees with yup', () => {
  const valid = KINDS.flatMap((kind) => [
    [kinds[kind].answer, samples[kind].right],
    [kinds[kind].question, samples[kind].exercise.question],
    [kinds[kind].key, samples[kind].exercise.key],
  ]);
  const edges = [
    undefined,
    null,
    '',
    'x'.repeat(41),
    'x'.repeat(20_001),
    NaN,
    -1,
    0,
    0.5,
    1e9,
    Array(61).fill('a'),
    {},
  ];
  const part = fc.oneof(fc.constantFrom(...edges), fc.jsonValue());

  fc.assert(
    fc.property(
      fc.constantFrom(...valid),
      fc.array(fc.nat()),
      part,
      ([schema, value], turns, odd) => {
        const changed = withPart(value, turns, odd);
        expect(isPlainlyValid(schema, changed) && !passesYup(schema, changed)).toBe(false);
        expect(parse(schema, changed).ok).toBe(passesYup(schema, keepDeclared(schema, changed)));
      },
    ),
    { numRuns: 3_000 },
  );
});

test.each([
  ['a rule of our own', filledText(5), ' '],
  ['a rule on what is absent', string().test('given', Boolean), undefined],
  ['a refused value', text(5).notOneOf(['no']), 'no'],
  ['an open bound', number().moreThan(1), 1],
  [
    'a bound from another field',
    record({ from: number(), to: number().min(ref('from')) }),
    { from: 2, to: 1 },
  ],
  [
    'a condition',
    record({
      on: flag(),
      name: string().when('on', { is: true, then: (name) => name.required() }),
    }),
    { on: true },
  ],
])('%s is left to yup', (_title, schema, value) => {
  expect([isPlainlyValid(schema, value), passesYup(schema, value)]).toEqual([false, false]);
  expect(parse(schema, value).ok).toBe(false);
});
