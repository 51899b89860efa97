import { API_PATH, extensionOf, refusal } from '@icc/api';
import { makeZip } from 'client-zip';
import type { FastifyInstance } from 'fastify';
import { callerOf, type Caller } from '../../platform/caller';
import type { RateLimit } from '../../platform/rate-limits';
import type { Services } from '../../platform/services';
import { belongingsOf } from '../accounts/belongings';
import { ownFiles, ownRecords, referredRecords } from './records';

const DATA_PATH = `${API_PATH}/account/data.zip`;
const LINK_MS = 5 * 60_000;
const DOWNLOADS: RateLimit = { name: 'data', times: 10, minutes: 60 };

/** A browser sends no token with a download, so the link says which session is asking. */
export const dataPath = ({ secrets }: Services, { sessionId }: Caller) =>
  `${DATA_PATH}?link=${secrets.seal('dataLink', `${sessionId} ${Date.now() + LINK_MS}`)}`;

async function callerOfLink(services: Services, link: unknown) {
  const claims = typeof link === 'string' ? services.secrets.unseal('dataLink', link) : null;
  const [sessionId, expiresAt] = claims?.split(' ') ?? [];
  const caller =
    sessionId && Number(expiresAt) > Date.now() && (await callerOf(services, sessionId));
  if (!caller) throw refusal('UNAUTHORIZED');
  return caller;
}

async function* entriesFor({ db, files }: Services, { userIds, accountId }: Caller) {
  const belongings = await belongingsOf(db, userIds, accountId);
  const folders = { records: ownRecords, courses: referredRecords };
  for (const [folder, read] of Object.entries(folders)) {
    for await (const { table, rows } of read(db, belongings)) {
      yield { name: `${folder}/${table}.json`, input: JSON.stringify(rows, null, 2) };
    }
  }

  for (const { id, purpose, type, fileKey, createdAt } of await ownFiles(db, userIds)) {
    const extension = extensionOf(type) ?? type.replace(/.*\//, '');
    yield {
      name: `${purpose}s/${id}.${extension}`,
      input: files.read(fileKey),
      lastModified: createdAt,
    };
  }
}

export function serveDataDownload(app: FastifyInstance, services: Services) {
  app.get<{ Querystring: { link?: unknown } }>(DATA_PATH, async (request, reply) => {
    const caller = await callerOfLink(services, request.query.link);
    await services.rateLimits.count(DOWNLOADS, caller.accountId);
    return reply
      .type('application/zip')
      .header('cache-control', 'no-store')
      .header('content-disposition', 'attachment; filename="my-data.zip"')
      .send(makeZip(entriesFor(services, caller)));
  });
}
