import { ArraySchema, LazySchema, MixedSchema, ObjectSchema, type Schema } from 'yup';
import { oncePer } from '../once-per';
import { isRecord } from './is-record';

type Copier = (value: unknown) => unknown;

/** PostgreSQL refuses NUL and half a surrogate pair, and neither is worth a child's answer. */
const storable = (value: string) =>
  /[\0\ud800-\udfff]/.test(value) ? value.replace(/[\0\p{Cs}]/gu, '') : value;

function copyScalar(value: unknown) {
  if (typeof value === 'string') return storable(value);
  // yup prints a value of the wrong type into its message, however large or deep it is.
  return typeof value === 'object' && value !== null ? NaN : value;
}

function listCopier({ tests }: Schema, copyItem: Copier): Copier {
  const max = tests.find((test) => test.OPTIONS?.name === 'max')?.OPTIONS?.params?.max;
  const end = typeof max === 'number' ? max + 1 : Infinity;
  const copy = (items: unknown[]) => items.slice(0, end).map(copyItem);
  const copyOnce = oncePer(copy);
  return (value) => {
    if (!Array.isArray(value)) return copyScalar(value);
    return Object.isFrozen(value) ? copyOnce(value) : copy(value);
  };
}

function recordCopier(shape: Record<string, object>): Copier {
  const fields = Object.entries(shape).map(([name, field]) => ({ name, copy: copierOf(field) }));
  return (value) => {
    if (!isRecord(value)) return copyScalar(value);
    const kept: Record<string, unknown> = {};
    for (const { name, copy } of fields) {
      const field = value[name];
      if (field !== undefined) kept[name] = copy(field);
    }
    return kept;
  };
}

/** Reading a yup schema costs more than applying it. */
const copierOf = oncePer((schema: unknown): Copier => {
  if (schema instanceof LazySchema) return (value) => copierOf(schema.resolve({ value }))(value);
  if (schema instanceof ArraySchema) return listCopier(schema, copierOf(schema.innerType ?? {}));
  if (schema instanceof ObjectSchema) return recordCopier(schema.fields);
  if (schema instanceof MixedSchema)
    return (value) => (typeof value === 'string' ? storable(value) : value);
  return copyScalar;
});

/**
 * Copies what the schema declares and nothing else. A list is cut just past its limit, because
 * yup would walk all of it before refusing it. A frozen list is taken never to change, at any depth.
 */
export function keepDeclared<T>(schema: object, value: T): T;
export function keepDeclared(schema: object, value: unknown): unknown {
  return copierOf(schema)(value);
}
