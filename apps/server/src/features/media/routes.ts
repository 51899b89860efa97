import type { ServerResponse } from 'node:http';
import multipart from '@fastify/multipart';
import { extensionOf, MEDIA_PATH } from '@icc/api';
import type { FastifyInstance } from 'fastify';
import { forAccount } from '../../platform/routes';
import type { Services } from '../../platform/services';
import { fetchMedia } from './fetch';
import type { MediaRoute } from './incoming';
import { linkPath, nextExpiry } from './links';
import { readableMedia } from './readable';
import { uploadMedia } from './upload';

/** A transfer may take any time, but a silent one must not hold its file open for ever. */
const SILENCE_MS = 5 * 60_000;

const mediaLinks = forAccount.media.mediaLinks.handler(async ({ context, input }) => {
  const reader = { caller: context.caller, studentId: input.studentId };
  const readable = await readableMedia(context.db, reader, input.ids);
  const expiresAt = nextExpiry();
  return {
    expiresInSeconds: Math.floor((expiresAt - Date.now()) / 1000),
    links: readable.map(({ id, type, bytes }) => ({
      id,
      bytes,
      extension: extensionOf(type),
      path: linkPath(context, reader, id, expiresAt),
    })),
  };
});

export const media = { mediaLinks };

/** In a scope of its own, so that no other route takes multipart bodies. */
export const serveMedia = (app: FastifyInstance, services: Services) =>
  app.register(async (scope) => {
    const url = `${MEDIA_PATH}/:id`;
    await scope.register(multipart);

    scope.addHook('onRequest', (request, reply, done) => {
      request.raw.setTimeout(SILENCE_MS);
      reply.header('cache-control', 'no-store');
      done();
    });

    // A browser reads a refusal only once the rest of its upload has been taken.
    scope.put<MediaRoute>(url, (request) =>
      uploadMedia(services, request).finally(() => request.raw.unpipe().resume()),
    );

    // A paused video holds its connection, which must not hold up a restart. Players ask again.
    const downloads = new Set<ServerResponse>();
    scope.addHook('preClose', (done) => {
      downloads.forEach((download) => download.destroy());
      done();
    });

    scope.route<MediaRoute>({
      method: ['HEAD', 'GET'],
      url,
      handler(request, reply) {
        downloads.add(reply.raw.once('close', () => downloads.delete(reply.raw)));
        return fetchMedia(services, request, reply);
      },
    });
  });
