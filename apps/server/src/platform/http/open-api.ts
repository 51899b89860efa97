import { API_PATH, contract, REFUSALS, yupSchemaOf } from '@icc/api';
import { isRecord } from '@icc/domain';
import { OpenAPIGenerator, type JSONSchema } from '@orpc/openapi';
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

function childrenOf(schema: unknown): object {
  if (schema instanceof ArraySchema) return { items: toJsonSchema(schema.innerType) };
  if (!(schema instanceof ObjectSchema)) return {};
  const fields = Object.entries(schema.fields);
  return {
    properties: Object.fromEntries(fields.map(([name, field]) => [name, toJsonSchema(field)])),
    required: fields.flatMap(([name, field]) =>
      field instanceof Schema && field.spec.optional ? [] : name,
    ),
  };
}

function toJsonSchema(schema: unknown): object {
  if (isRecord(schema) && Array.isArray(schema.variants)) {
    return { oneOf: schema.variants.map(toJsonSchema) };
  }
  if (!(schema instanceof Schema) || schema.type === 'mixed') return {};

  const description = schema.describe();
  const type = description.tests.some(({ name }) => name === 'integer') ? 'integer' : schema.type;
  const described = {
    type,
    ...(description.oneOf.length > 0 && { enum: description.oneOf }),
    ...boundsOf(description),
    ...childrenOf(schema),
  };
  return description.nullable ? { anyOf: [described, { type: 'null' }] } : described;
}

const generator = new OpenAPIGenerator({
  schemaConverters: [
    {
      condition: (schema) => schema !== undefined,
      convert: (schema): [boolean, JSONSchema] => [
        true,
        toJsonSchema(schema && yupSchemaOf(schema)),
      ],
    },
  ],
});

const refusals = Object.entries(REFUSALS).map(
  ([code, { status, message }]) => `- \`${code}\` (${status}): ${message}`,
);

export const openApiDocument = (publicUrl: string) =>
  generator.generate(contract, {
    info: {
      title: 'Institute Course Class',
      version: '1',
      description: [
        'Routes under `/auth` need no token. A refusal is `{ code, status, message, data }`:\n',
        ...refusals,
      ].join('\n'),
    },
    servers: [{ url: publicUrl + API_PATH }],
    security: [{ accessToken: [] }],
    components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
  });
