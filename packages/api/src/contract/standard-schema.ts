import { keepDeclared, parse, record, type Validator } from '@icc/domain';
import type { StandardSchemaV1 } from '@standard-schema/spec';
import type { InferType, ObjectShape } from 'yup';

const sources = new WeakMap<object, Validator<unknown>>();

/** The yup schema behind a route's input or output. */
export const yupSchemaOf = (schema: object) => sources.get(schema);

type ValueOf<Shape extends ObjectShape> = InferType<ReturnType<typeof record<Shape>>>;

function standard<T>(
  source: Validator<unknown>,
  validate: (value: T) => StandardSchemaV1.Result<unknown>,
): StandardSchemaV1<T>;
function standard(
  source: Validator<unknown>,
  validate: (value: unknown) => StandardSchemaV1.Result<unknown>,
): StandardSchemaV1 {
  const schema = { '~standard': { version: 1, vendor: 'icc', validate } } as const;
  sources.set(schema, source);
  return schema;
}

/** An input is always validated. yup's own Standard Schema keeps unknown keys and quotes values. */
export function input<Shape extends ObjectShape>(shape: Shape) {
  const schema = record<ObjectShape>(shape);
  return standard<ValueOf<Shape>>(schema, (value) => {
    const parsed = parse(schema, value);
    if (parsed.ok) return { value: parsed.value };
    return { issues: [{ message: parsed.violation.rule, violation: parsed.violation }] };
  });
}

/** An output is cut to its declared keys. Tests check it against the whole schema. */
export function output<Shape extends ObjectShape>(shape: Shape) {
  const schema = record<ObjectShape>(shape);
  return standard<ValueOf<Shape>>(schema, (value) => ({ value: keepDeclared(schema, value) }));
}
