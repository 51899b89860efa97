import { ArraySchema, LazySchema, ObjectSchema, Schema } from 'yup';
import { isRecord } from './is-record';
import { isPlainlyValid } from './plainly-valid';

/**
 * The places in a value that yup has to judge, from the outside in. Left to walk the longest lesson
 * by itself, it would take seconds.
 */
export function* doubtfulPaths(
  declared: object,
  value: unknown,
  path = '',
  parent?: unknown,
): Generator<string> {
  if (isPlainlyValid(declared, value)) return;
  yield path;

  const canVary = declared instanceof LazySchema || declared instanceof Schema;
  const schema: unknown = canVary && declared.resolve({ value, parent });
  if (schema instanceof ArraySchema && schema.innerType && Array.isArray(value)) {
    for (const [index, item] of value.entries()) {
      yield* doubtfulPaths(schema.innerType, item, `${path}[${index}]`, value);
    }
  }
  if (schema instanceof ObjectSchema && isRecord(value)) {
    for (const [name, field] of Object.entries(schema.fields)) {
      yield* doubtfulPaths(field, value[name], path ? `${path}.${name}` : name, value);
    }
  }
}
