import { ArraySchema, LazySchema, ObjectSchema, ValidationError, isSchema } from 'yup';
import type { Lazy, Schema } from 'yup';

export type Validator<T> = Schema<T> | Lazy<T>;

/** Where an input broke which rule. It never quotes the input. */
export interface Violation {
  path: string;
  rule: string;
  limit?: number;
}

export type Parsed<T> = { ok: true; value: T } | { ok: false; violation: Violation };

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** PostgreSQL refuses NUL and half a surrogate pair, and neither is worth a child's answer. */
const storable = (value: string) => value.replace(/[\0\p{Cs}]/gu, '');

function limitOf(schema: Schema): number {
  const max = schema.tests.find((test) => test.OPTIONS?.name === 'max')?.OPTIONS?.params?.max;
  return typeof max === 'number' ? max : Infinity;
}

/**
 * Copies what the schema declares and nothing else. A list is cut just past its limit, because
 * yup would walk all of it before refusing it.
 */
export function keepDeclared<T>(schema: unknown, value: T): T;
export function keepDeclared(schema: unknown, value: unknown): unknown {
  if (typeof value === 'string') return storable(value);
  if (typeof value !== 'object' || value === null) return value;
  if (schema instanceof LazySchema) return keepDeclared(schema.resolve({ value }), value);

  if (schema instanceof ArraySchema && Array.isArray(value)) {
    const items: unknown[] = value.slice(0, limitOf(schema) + 1);
    return items.map((item) => keepDeclared(schema.innerType, item));
  }
  if (schema instanceof ObjectSchema && isRecord(value)) {
    const copy: Record<string, unknown> = {};
    for (const name in schema.fields) {
      if (value[name] !== undefined) copy[name] = keepDeclared(schema.fields[name], value[name]);
    }
    return copy;
  }
  // yup prints a value of the wrong type into its message, however large or deep it is.
  return isSchema(schema) && 'type' in schema && schema.type === 'mixed' ? value : NaN;
}

/** Validates untrusted input, without converting between types. */
export function parse<T>(schema: Validator<T>, input: unknown): Parsed<T> {
  try {
    const options = { strict: true, disableStackTrace: true };
    return { ok: true, value: schema.validateSync(keepDeclared(schema, input), options) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const { path = '', type: rule = 'invalid', params } = error;
    const limit = params?.[rule];
    return { ok: false, violation: { path, rule, ...(typeof limit === 'number' && { limit }) } };
  }
}
