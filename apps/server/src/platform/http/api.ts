import { API_PATH, MAX_SPEECH_BASE64, refusal, TRANSCRIPTS_PATH } from '@icc/api';
import { isRecord, type Violation } from '@icc/domain';
import { OpenAPIHandler } from '@orpc/openapi/fastify';
import { createProcedureClient, onError, ORPCError, ValidationError } from '@orpc/server';
import type { AnyProcedure } from '@orpc/server';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { authenticate } from '../caller';
import type { RequestContext } from '../routes';
import type { Services } from '../services';
import { compressReads } from './compress';
import { openApiDocument } from './open-api';

type Group = Record<string, AnyProcedure>;

function violationIn(error: unknown): Violation | undefined {
  const cause = error instanceof ORPCError ? error.cause : undefined;
  const issue: { message: string; violation?: Violation } | undefined =
    cause instanceof ValidationError ? cause.issues[0] : undefined;
  return issue?.violation;
}

/**
 * Fastify calls each procedure itself, at a fraction of the cost of oRPC's handler. That serves the
 * assistant alone, whose replies stream and whose work ends when the teacher leaves.
 */
export function serveApi(
  app: FastifyInstance,
  services: Services,
  { assistant, ...groups }: Record<string, Group> & { assistant: Group },
) {
  function refuse(err: unknown, { path }: { path: readonly string[] }) {
    const violation = violationIn(err);
    if (violation) throw refusal('INVALID_INPUT', violation);
    if (err instanceof ORPCError) return;
    services.log.error({ err, route: path.join('.') }, 'A request failed');
    throw new ORPCError('INTERNAL_SERVER_ERROR');
  }

  function begin(request: FastifyRequest, reply: FastifyReply) {
    reply.header('cache-control', 'no-store');
    // V8 makes a new hidden class at every call for an object that opens with a spread and adds to it.
    return { request, reply, ...services };
  }

  function serve(procedure: AnyProcedure, names: string[]) {
    const { method = 'POST', path = '' } = procedure['~orpc'].route;
    const call = createProcedureClient(procedure, {
      path: names,
      context: (context: RequestContext) => context,
      interceptors: [onError(refuse)],
    });
    app.route({
      method,
      url: API_PATH + path.replace(/\{(\w+)\}/g, ':$1'),
      onSend: compressReads,
      handler(request, reply): Promise<unknown> {
        const sent = method === 'GET' ? request.query : request.body;
        const input = path.includes('{')
          ? Object.assign({}, isRecord(sent) && sent, request.params)
          : sent;
        return call(input, { context: begin(request, reply) });
      },
    });
  }

  for (const [feature, group] of Object.entries(groups)) {
    for (const [name, procedure] of Object.entries(group)) serve(procedure, [feature, name]);
  }

  const streaming = new OpenAPIHandler<RequestContext>(
    { assistant },
    {
      clientInterceptors: [onError(refuse)],
    },
  );
  async function stream(request: FastifyRequest, reply: FastifyReply) {
    const context = begin(request, reply);
    const { matched } = await streaming.handle(request, reply, { prefix: API_PATH, context });
    if (!matched) throw refusal('NOT_FOUND');
    return reply;
  }

  app.route({
    method: ['GET', 'POST', 'PUT', 'DELETE'],
    url: `${API_PATH}/*`,
    onSend: compressReads,
    handler: stream,
  });

  // Speech travels in its request, so that it is never stored. Only a session may send that much.
  app.post(API_PATH + TRANSCRIPTS_PATH, {
    bodyLimit: MAX_SPEECH_BASE64 + 1024,
    onRequest: async ({ headers }) => void (await authenticate(services, headers.authorization)),
    handler: stream,
  });

  let document: ReturnType<typeof openApiDocument> | undefined;
  app.get(`${API_PATH}/openapi.json`, () => (document ??= openApiDocument(services.publicUrl)));
}
