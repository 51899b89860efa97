import fc from 'fast-check';
import { ArraySchema, LazySchema, ObjectSchema } from 'yup';

/** JSON.stringify can't write anything this deep, so `send` puts the text in. */
export const DEEP = { mark: '<deep>', json: '[{"a":'.repeat(20_000) + 1 + '}]'.repeat(20_000) };

const ODD_TEXTS = [
  '',
  ' ',
  '\0',
  'a\ud800',
  '\u202e\u200d\ufeff',
  '\r\n',
  '\u0651',
  'ﷺ',
  'İ',
  '👨‍👩‍👧',
  `'"\\%_{$1}`,
  '__proto__',
  'constructor',
];

const ODD_NUMBERS = [0, -1, 0.5, 1e-7, 2 ** 15, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];

const ODD_TIMES = ['2000-01-01T00:00', '2027-02-30T10:00', '2999-12-31T23:59'].flatMap((time) => [
  time,
  `${time}:00.000Z`,
]);

const WRONG_TYPES = [undefined, null, true, 7, 'text', [], {}, [null], { length: 1e9 }, DEEP.mark];

const limitOf = (schema, rule, name = rule) =>
  schema.tests?.find(({ OPTIONS }) => OPTIONS.name === rule)?.OPTIONS.params?.[name];

const filling = (text, length) => text.repeat(length).slice(0, length);

function oddTexts(schema, seed) {
  const { oneOf } = schema.describe();
  if (oneOf.length > 0) return [...oneOf, '__proto__'];

  const pattern = limitOf(schema, 'matches', 'regex');
  if (pattern) {
    const [drawn] = fc.sample(fc.stringMatching(pattern), { seed, numRuns: 1 });
    return [drawn, drawn.replace(/^\d+(?=_)/, '9'.repeat(16)), `${drawn}\n`, ''];
  }
  const max = limitOf(schema, 'max');
  if (!max) return [...ODD_TEXTS, ...ODD_TIMES, filling('2', 100_000)];
  return [...ODD_TEXTS, ...['ﷺ', 'İ', 'بّ', 'a '].map((text) => filling(text, max))];
}

function oddOfItsType(schema, value, seed) {
  const [min, max] = [limitOf(schema, 'min'), limitOf(schema, 'max')];
  if (schema.type === 'string') return oddTexts(schema, seed);
  if (schema.type === 'number') return [...ODD_NUMBERS, min, max];
  if (schema.type === 'boolean') return [false];
  if (schema.type === 'array') return [2, max ?? 10_000].map((n) => Array(n).fill(value?.[0]));
  return [];
}

function pastItsLimit(schema, value) {
  const max = limitOf(schema, 'max');
  if (max === undefined) return [];
  if (schema.type === 'string') return [filling('ب', max + 1)];
  return [schema.type === 'array' ? Array(max + 1).fill(value?.[0]) : max * 2 + 1];
}

/**
 * Copies of a valid input, each with one part changed, for every part that its schema declares. The
 * rest stays valid, so that whatever passes validation reaches real rows.
 */
export function* variantsOf(declared, value, seed, path = '') {
  const schema = declared instanceof LazySchema ? declared.resolve({ value }) : declared;
  for (const odd of [...WRONG_TYPES, ...oddOfItsType(schema, value, seed)]) {
    yield { path, odd, input: odd };
  }
  for (const odd of pastItsLimit(schema, value)) yield { path, odd, input: odd, isPastLimit: true };

  if (schema instanceof ArraySchema && schema.innerType && Array.isArray(value)) {
    for (const variant of variantsOf(schema.innerType, value[0], seed, `${path}[0]`)) {
      yield { ...variant, input: [variant.input, ...value.slice(1)] };
    }
  }
  if (schema instanceof ObjectSchema && value) {
    for (const [name, field] of Object.entries(schema.fields)) {
      for (const variant of variantsOf(field, value[name], seed, `${path}.${name}`)) {
        yield { ...variant, input: { ...value, [name]: variant.input } };
      }
    }
  }
}

export const idsIn = (value) => [
  ...new Set(JSON.stringify(value).match(/\w{8}(-\w{4}){3}-\w{12}/g)),
];

/** Copies of a valid input, each with one of its ids swapped for another. */
export const mixUpsOf = (valid, otherIds) =>
  idsIn(valid).flatMap((id) =>
    otherIds.map((odd) => ({
      path: new RegExp(`(\\w+)\\W+${id}`).exec(JSON.stringify(valid))[1],
      odd,
      input: JSON.parse(JSON.stringify(valid).replace(id, odd)),
    })),
  );
