import { isRecord } from '@icc/domain';
import { ArraySchema, ObjectSchema, Schema, type SchemaDescription } from 'yup';

const BOUNDS: Record<string, Record<string, string> | undefined> = {
  string: { min: 'minLength', max: 'maxLength' },
  number: { min: 'minimum', max: 'maximum' },
  array: { min: 'minItems', max: 'maxItems' },
};

const boundsOf = ({ type, tests }: SchemaDescription) =>
  Object.fromEntries(
    tests.flatMap(({ name = '', params }) => {
      if (params?.regex instanceof RegExp) return [['pattern', params.regex.source] as const];
      const keyword = BOUNDS[type]?.[name];
      return keyword ? [[keyword, params?.[name]] as const] : [];
    }),
  );

function childrenOf(schema: unknown, ofObjects: object): object {
  if (schema instanceof ArraySchema) return { items: toJsonSchema(schema.innerType, ofObjects) };
  if (!(schema instanceof ObjectSchema)) return {};
  const fields = Object.entries(schema.fields);
  return {
    ...ofObjects,
    properties: Object.fromEntries(
      fields.map(([name, field]) => [name, toJsonSchema(field, ofObjects)]),
    ),
    required: fields.flatMap(([name, field]) =>
      field instanceof Schema && field.spec.optional ? [] : name,
    ),
  };
}

/** `ofObjects` holds keywords to add to every object. */
export function toJsonSchema(schema: unknown, ofObjects = {}): Record<string, unknown> {
  if (isRecord(schema) && Array.isArray(schema.variants)) {
    return { oneOf: schema.variants.map((variant) => toJsonSchema(variant, ofObjects)) };
  }
  if (!(schema instanceof Schema) || schema.type === 'mixed') return {};

  const description = schema.describe();
  const type = description.tests.some(({ name }) => name === 'integer') ? 'integer' : schema.type;
  const described = {
    type,
    ...(description.oneOf.length > 0 && { enum: description.oneOf }),
    ...boundsOf(description),
    ...childrenOf(schema, ofObjects),
  };
  return description.nullable ? { anyOf: [described, { type: 'null' }] } : described;
}
