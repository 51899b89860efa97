import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import websocket from '@fastify/websocket';
import { MAX_REQUEST_BYTES, refusal, SERVER_HEADER } from '@icc/api';
import type { CrashReporter } from '@icc/ports';
import { ORPCError } from '@orpc/server';
import Fastify, { type FastifyError } from 'fastify';
import { logOptions, type LogLevel } from '../log';

export interface HttpOptions {
  logLevel: LogLevel;
  /** Gets whatever is logged as an error. */
  reportCrash?: CrashReporter;
  /** Addresses of the reverse proxies whose X-Forwarded-For is believed. */
  trustedProxies?: string[];
  /** Where the web apps are served from, if not from this server. */
  allowedOrigins?: string[];
}

function asRefusal(error: FastifyError): ORPCError<string, unknown> | undefined {
  if (error instanceof ORPCError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) return refusal('TOO_LARGE', { limit: MAX_REQUEST_BYTES });
  return statusCode < 500 ? refusal('INVALID_INPUT', { path: '', rule: 'malformed' }) : undefined;
}

export async function createApp({
  logLevel,
  reportCrash,
  trustedProxies,
  allowedOrigins,
}: HttpOptions) {
  const app = Fastify({
    ...logOptions(logLevel, reportCrash),
    bodyLimit: MAX_REQUEST_BYTES,
    trustProxy: trustedProxies ?? false,
  });

  // Another site's form can post plain text, but never JSON.
  app.removeContentTypeParser('text/plain');

  app.addHook('onRequest', (_request, reply, done) => {
    reply.header(SERVER_HEADER, '1').header('x-content-type-options', 'nosniff');
    done();
  });

  app.setErrorHandler<FastifyError>((err, request, reply) => {
    const refused = asRefusal(err);
    if (!refused) app.log.error({ err, route: request.routeOptions.url }, 'A request failed');
    // Closing on a device that is still sending would look to it like a failed network.
    if (err.code === 'FST_ERR_CTP_BODY_TOO_LARGE') reply.removeHeader('connection');
    const answer = refused ?? new ORPCError('INTERNAL_SERVER_ERROR');
    return reply.status(answer.status).type('application/json').send(answer.toJSON());
  });

  await app.register(cookie);
  await app.register(websocket, { options: { maxPayload: 64 * 1024 } });
  if (allowedOrigins) {
    await app.register(cors, {
      origin: allowedOrigins,
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
      credentials: true,
      exposedHeaders: [SERVER_HEADER, 'date'],
      maxAge: 7200,
    });
  }
  return { app };
}
