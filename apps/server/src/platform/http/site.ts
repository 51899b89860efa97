import { API_PATH, CRASH_REPORTS_PATH } from '@icc/api';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Services } from '../services';

export interface SiteOptions {
  /** Where the web apps send their crash reports. */
  crashReportsDsn?: string;
  /** The team id and bundle id, joined by a dot. */
  iosAppId?: string;
  /** The package name and its certificate's SHA-256 fingerprint, joined by a space. */
  androidAppId?: string;
}

/** What load balancers, crashed pages and phones' link checks ask of a site. */
export function serveSite(app: FastifyInstance, { db }: Services, options: SiteOptions) {
  app.get(`${API_PATH}/health`, () => ({ ok: true }));

  app.get(`${API_PATH}/ready`, async (_request, reply) => {
    const ok = await sql`select`.execute(db).then(Boolean, () => false);
    return reply.status(ok ? 200 : 503).send({ ok });
  });

  app.get(CRASH_REPORTS_PATH, () => ({ dsn: options.crashReportsDsn }));

  if (options.iosAppId) {
    const details = [{ appIDs: [options.iosAppId], components: [{ '/': '/join*' }] }];
    app.get('/.well-known/apple-app-site-association', () => ({ applinks: { details } }));
  }

  if (options.androidAppId) {
    const [name, ...fingerprints] = options.androidAppId.split(/\s+/);
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: name,
          sha256_cert_fingerprints: fingerprints,
        },
      },
    ]);
  }
}
