import { API_PATH, contract, REFUSALS, yupSchemaOf } from '@icc/api';
import { OpenAPIGenerator, type JSONSchema } from '@orpc/openapi';
import { toJsonSchema } from '../json-schema';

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
