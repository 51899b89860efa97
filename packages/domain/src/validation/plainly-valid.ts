import { ArraySchema, ObjectSchema, Schema, type SchemaDescription } from 'yup';
import { oncePer } from '../once-per';
import { isRecord } from './is-record';

type Check = (value: unknown) => boolean;

const unsure: Check = () => false;

const PLAIN_TYPES = ['string', 'number', 'boolean', 'array', 'object', 'mixed'];

const sizeOf = (value: unknown) =>
  typeof value === 'string' || Array.isArray(value) ? value.length : Number(value);

function ruleCheck({ name, params }: SchemaDescription['tests'][number]): Check {
  const { min, max, regex } = params ?? {};
  if (name === 'required') return (value) => value !== '';
  if (name === 'integer') return Number.isInteger;
  if (name === 'min' && typeof min === 'number') return (value) => sizeOf(value) >= min;
  if (name === 'max' && typeof max === 'number') return (value) => sizeOf(value) <= max;
  if (name === 'matches' && regex instanceof RegExp)
    return (value) => String(value).search(regex) !== -1;
  return unsure;
}

function innerChecks(schema: unknown): Check[] {
  if (schema instanceof ArraySchema) {
    const check = checkOf(schema.innerType ?? {});
    return [(value) => Array.isArray(value) && value.every(check)];
  }
  return Object.entries(schema instanceof ObjectSchema ? schema.fields : {}).map(
    ([name, field]) => {
      const check = checkOf(field);
      return (value) => isRecord(value) && check(value[name]);
    },
  );
}

const checkOf = oncePer((schema: unknown): Check => {
  const isFixed = schema instanceof Schema && schema.resolve({}) === schema;
  if (!isFixed || !PLAIN_TYPES.includes(schema.type)) return unsure;

  const { optional, nullable, oneOf, notOneOf, tests } = schema.describe();
  if (notOneOf.length > 0) return unsure;
  const rules = tests.map(ruleCheck);
  if (rules.includes(unsure)) return unsure;
  const checks = [...rules, ...innerChecks(schema)];
  if (oneOf.length > 0) checks.push((value) => oneOf.includes(value));

  // A string that was once required fails its rule when absent, even if it is nullable now.
  const mayBeAbsent = !tests.some(({ name }) => name === 'required');
  return (value) => {
    if (value === undefined) return optional && mayBeAbsent;
    if (value === null) return nullable && mayBeAbsent;
    return schema.isType(value) && checks.every((check) => check(value));
  };
});

/**
 * A short cut past yup, which takes longer to check a test's answers than the server takes to mark
 * them. It knows only the commonest rules: true means that yup would agree, and false says nothing.
 */
export const isPlainlyValid = (schema: object, value: unknown): boolean => checkOf(schema)(value);
