import { API_PATH, MAX_SPEECH_BASE64, refusal, TRANSCRIPTS_PATH } from '@icc/api';
import type { Violation } from '@icc/domain';
import { OpenAPIHandler } from '@orpc/openapi/fastify';
import { onError, ORPCError, ValidationError, type AnyRouter } from '@orpc/server';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { authenticate } from '../caller';
import type { RequestContext } from '../routes';
import type { Services } from '../services';
import { compressReads } from './compress';
import { openApiDocument } from './open-api';

function violationIn(error: unknown): Violation | undefined {
  const cause = error instanceof ORPCError ? error.cause : undefined;
  const issue: { message: string; violation?: Violation } | undefined =
    cause instanceof ValidationError ? cause.issues[0] : undefined;
  return issue?.violation;
}

export function serveApi(app: FastifyInstance, services: Services, router: AnyRouter) {
  const handler = new OpenAPIHandler<RequestContext>(router, {
    clientInterceptors: [
      onError((err, { path }) => {
        const violation = violationIn(err);
        if (violation) throw refusal('INVALID_INPUT', violation);
        if (err instanceof ORPCError) return;
        services.log.error({ err, route: path.join('.') }, 'A request failed');
      }),
    ],
  });

  let document: ReturnType<typeof openApiDocument> | undefined;
  app.get(`${API_PATH}/openapi.json`, () => (document ??= openApiDocument(services.publicUrl)));

  async function answer(request: FastifyRequest, reply: FastifyReply) {
    reply.header('cache-control', 'no-store');
    // V8 makes a new hidden class at every call for an object that opens with a spread and adds to it.
    const context = { request, reply, ...services };
    const { matched } = await handler.handle(request, reply, { prefix: API_PATH, context });
    if (!matched) throw refusal('NOT_FOUND');
    return reply;
  }

  app.route({
    method: ['GET', 'POST', 'PUT', 'DELETE'],
    url: `${API_PATH}/*`,
    onSend: compressReads,
    handler: answer,
  });

  // Speech travels in its request, so that it is never stored. Only a session may send that much.
  app.post(API_PATH + TRANSCRIPTS_PATH, {
    bodyLimit: MAX_SPEECH_BASE64 + 1024,
    onRequest: async ({ headers }) => void (await authenticate(services, headers.authorization)),
    handler: answer,
  });
}
