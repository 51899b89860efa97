import { constants, gzipSync } from 'node:zlib';
import type { onSendHookHandler } from 'fastify';

/** Anything shorter travels in one packet as it is. */
const WORTH_ZIPPING = 1_200;

/** The window is cleared for each reply, and chunks this small come from Node's pool of buffers. */
const QUICKLY = { level: constants.Z_BEST_SPEED, windowBits: 13, chunkSize: 4_000 };

const TAKES_GZIP = /\bgzip\b(?!\s*;\s*q=0[.0]*\s*(,|$))/i;

/**
 * Zips the larger reads for slow networks, in one call, which costs less than a stream does at these
 * sizes. Writes are left alone: their replies hold the tokens, which a zipped length could betray.
 */
export const compressReads: onSendHookHandler = (request, reply, payload, done) => {
  const isWanted =
    request.method === 'GET' && TAKES_GZIP.test(request.headers['accept-encoding'] ?? '');
  if (!isWanted || typeof payload !== 'string' || payload.length < WORTH_ZIPPING)
    return done(null, payload);

  reply.header('content-encoding', 'gzip');
  done(null, gzipSync(payload, QUICKLY));
};
