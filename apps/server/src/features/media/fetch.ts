import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { extensionOf } from '@icc/api';
import { ORPCError } from '@orpc/server';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import { authenticate } from '../../platform/caller';
import type { Database } from '../../platform/database/connect';
import { found } from '../../platform/routes';
import type { Services } from '../../platform/services';
import { declaredFetch, type MediaRequest } from './incoming';
import { readerOfLink } from './links';
import { readableMedia, type Reader } from './readable';

/** Under the 30 seconds after which players and proxies tend to give up. */
const WAIT_MS = 25_000;
const POLL_MS = 200;

/** A player that began on the original would be handed ranges of another file halfway. */
async function onceConverted(db: Database, reader: Reader, id: string, reply: FastifyReply) {
  const deadline = Date.now() + WAIT_MS;
  while (Date.now() < deadline && !reply.raw.destroyed) {
    const media = found((await readableMedia(db, reader, [id]))[0]);
    if (!media.isConverting) return media;
    await sleep(POLL_MS);
  }
  throw new ORPCError('SERVICE_UNAVAILABLE');
}

/** HTTP lets a server answer several ranges, or a malformed one, with the whole file. */
function wantedRange({ headers }: MediaRequest, bytes: number, etag: string) {
  if (!headers.range || (headers['if-range'] ?? etag) !== etag) return undefined;
  const ranges = parseRange(bytes, headers.range, { combine: true });
  if (ranges === -1) return 'outside';
  return ranges !== -2 && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

export async function fetchMedia(services: Services, request: MediaRequest, reply: FastifyReply) {
  const { id, link, studentId } = declaredFetch(request);
  const reader = link
    ? await readerOfLink(services, link, id)
    : { caller: await authenticate(services, request.headers.authorization), studentId };
  const { fileKey, type, bytes, sha256 } = await onceConverted(services.db, reader, id, reply);

  const etag = `"${sha256}"`;
  const range = wantedRange(request, bytes, etag);
  if (range === 'outside')
    return reply.status(416).header('content-range', `bytes */${bytes}`).send();

  // A browser may keep a final file, and must ask before each use whether it may still read it.
  if (extensionOf(type)) reply.header('cache-control', 'private, no-cache');
  reply.headers({ etag, 'accept-ranges': 'bytes' });
  if (request.headers['if-none-match']?.includes(etag)) return reply.status(304).send();

  if (range)
    reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${bytes}`);
  reply.type(type).header('content-length', range ? range.end - range.start + 1 : bytes);
  const content = request.method === 'HEAD' ? [] : services.files.read(fileKey, range);
  return reply.send(Readable.from(content, { objectMode: false }));
}
