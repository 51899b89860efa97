import { MEDIA_PURPOSES, refusal } from '@icc/api';
import { integer, parse, record, text, uuid, type Validator } from '@icc/domain';
import type { FastifyRequest } from 'fastify';
import { string, type InferType } from 'yup';

export interface MediaRoute {
  Params: { id: string };
  Querystring: Record<string, unknown>;
}

export type MediaRequest = FastifyRequest<MediaRoute>;

const target = { id: uuid(), studentId: uuid().optional() };

const fetchSchema = record({ ...target, link: text(1_000).optional() });

const uploadSchema = record({
  ...target,
  purpose: string<keyof typeof MEDIA_PURPOSES>()
    .required()
    .test('oneOf', (purpose) => Object.hasOwn(MEDIA_PURPOSES, purpose)),
  bytes: integer(0, Number.MAX_SAFE_INTEGER),
});

export type DeclaredUpload = InferType<typeof uploadSchema>;

function valid<T>(schema: Validator<T>, input: unknown): T {
  const parsed = parse(schema, input);
  if (!parsed.ok) throw refusal('INVALID_INPUT', parsed.violation);
  return parsed.value;
}

export const declaredFetch = ({ query, params }: MediaRequest) =>
  valid(fetchSchema, { ...query, ...params });

/** Judges the declared length, so that a refusal comes before any of the file is read. */
export function declaredUpload({ query, params }: MediaRequest): DeclaredUpload {
  const upload = valid(uploadSchema, { ...query, ...params, bytes: Number(query.bytes) });
  const { maxBytes } = MEDIA_PURPOSES[upload.purpose];
  if (upload.bytes > maxBytes) throw refusal('TOO_LARGE', { limit: maxBytes });
  if (upload.bytes === 0) throw refusal('EMPTY_FILE');
  return upload;
}

/** The request's file as it arrives. It throws unless there are exactly `bytes` of it. */
export async function* incomingFile(request: MediaRequest, bytes: number) {
  let received = 0;
  try {
    const part = await request.file({ limits: { files: 1, fields: 0, fileSize: bytes + 1 } });
    const chunks: AsyncIterable<Uint8Array> | [] = part?.file ?? [];
    for await (const chunk of chunks) {
      received += chunk.length;
      if (received > bytes) break;
      yield chunk;
    }
  } catch {
    // The body was malformed, or its sender has gone.
    throw refusal('DAMAGED_FILE');
  }
  if (received !== bytes) throw refusal('DAMAGED_FILE');
}
