import { ValidationError, type Lazy, type Schema } from 'yup';
import { doubtfulPaths } from './doubtful-paths';
import { keepDeclared } from './keep-declared';

export type Validator<T> = Schema<T> | Lazy<T>;

/** Where an input broke which rule. It never quotes the input. */
export interface Violation {
  path: string;
  rule: string;
  limit?: number;
}

export type Parsed<T> = { ok: true; value: T } | { ok: false; violation: Violation };

/** Validates untrusted input, without converting between types. */
export function parse<T>(schema: Validator<T>, input: unknown): Parsed<T>;
export function parse(schema: Validator<unknown>, input: unknown): Parsed<unknown> {
  const value = keepDeclared(schema, input);
  try {
    const options = { strict: true, recursive: false, disableStackTrace: true };
    for (const path of doubtfulPaths(schema, value)) {
      if (path) schema.validateSyncAt(path, value, options);
      else schema.validateSync(value, options);
    }
    return { ok: true, value };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const { path = '', type: rule = 'invalid', params } = error;
    const limit = params?.[rule];
    return { ok: false, violation: { path, rule, ...(typeof limit === 'number' && { limit }) } };
  }
}
