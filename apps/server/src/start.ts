import { CONSOLE_PATH } from '@icc/api';
import { jobs, router } from './features';
import { serveDataDownload } from './features/family/download';
import { serveRooms } from './features/live/room/socket';
import { serveMedia } from './features/media/routes';
import { openBus } from './platform/bus';
import { connect } from './platform/database/connect';
import { migrate } from './platform/database/migrate';
import { serveApi } from './platform/http/api';
import { createApp, type HttpOptions } from './platform/http/app';
import { serveSite, type SiteOptions } from './platform/http/site';
import { serveSocket } from './platform/http/socket';
import { serveWebApps, type WebApps } from './platform/http/web-apps';
import { runJobs } from './platform/jobs';
import { createRateLimits } from './platform/rate-limits';
import { createSecrets } from './platform/secrets';
import type { Providers, Services } from './platform/services';

export interface ServerOptions extends HttpOptions, SiteOptions {
  databaseUrl: string;
  secret: string;
  host: string;
  port: number;
  publicUrl: string;
  /** Where invitations lead, if not to the console that this server serves. */
  consoleUrl?: string;
  webApps?: WebApps;
  providers: Providers;
}

/** An upload that is cut off then is sent again by its device. */
const LONGEST_DRAIN_MS = 20_000;

export async function startServer(options: ServerOptions) {
  const { databaseUrl, host, port, publicUrl, webApps } = options;
  const { app } = await createApp(options);
  const { log } = app;
  const { db, pool } = connect(databaseUrl, (err) =>
    log.warn({ err }, 'PostgreSQL dropped a connection'),
  );
  await migrate(db);

  const services: Services = {
    ...options.providers,
    db,
    log,
    bus: await openBus(databaseUrl, pool, log),
    secrets: createSecrets(options.secret),
    rateLimits: createRateLimits(pool),
    publicUrl,
    consoleUrl: options.consoleUrl ?? publicUrl + CONSOLE_PATH,
  };
  const worker = await runJobs(pool, services, jobs);

  serveSite(app, services, options);
  serveApi(app, services, router);
  serveSocket(app, services);
  serveRooms(app, services);
  serveDataDownload(app, services);
  await serveMedia(app, services);
  if (webApps) await serveWebApps(app, webApps, options);
  await app.listen({ host, port });

  return {
    services,
    /** Finishes the requests and jobs in hand first. */
    async close() {
      // A connection that falls idle from now on would otherwise be kept alive for over a minute.
      const closer = setInterval(() => app.server.closeIdleConnections(), 100);
      const deadline = setTimeout(() => app.server.closeAllConnections(), LONGEST_DRAIN_MS);
      await app.close();
      clearInterval(closer);
      clearTimeout(deadline);
      await worker.stop();
      await services.bus.close();
      await db.destroy();
    },
  };
}
