import { extname } from 'node:path';
import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import { CONSOLE_PATH, refusal } from '@icc/api';
import type { FastifyInstance } from 'fastify';
import type { SiteOptions } from './site';

/** The folders of the two built web apps. */
export interface WebApps {
  student: string;
  console: string;
}

/** Both bundlers put a hash of its content into the name of each file in these folders. */
const HASHED = /[\\/](assets|_expo)[\\/]/;

const singlePageApp = (root: string) => async (scope: FastifyInstance) => {
  await scope.register(serveStatic, {
    root,
    preCompressed: true,
    allowedPath: (path) => !path.endsWith('.map'),
    cacheControl: false,
    setHeaders(reply, path) {
      const isHashed = HASHED.test(path.slice(root.length));
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  scope.setNotFoundHandler((request, reply) => {
    const isPage =
      ['GET', 'HEAD'].includes(request.method) && !extname(request.url.replace(/\?.*/, ''));
    if (!isPage) throw refusal('NOT_FOUND');
    return reply.status(200).sendFile('index.html');
  });
};

export async function serveWebApps(
  app: FastifyInstance,
  webApps: WebApps,
  { publicUrl, crashReportsDsn }: SiteOptions & { publicUrl: string },
) {
  const isSecure = publicUrl.startsWith('https:');
  // A fresh recording, and a file kept for offline use, are blobs.
  const ownFiles = ["'self'", 'blob:', 'data:'];
  const crashReports = crashReportsDsn ? [new URL(crashReportsDsn).origin] : [];

  await app.register(async (pages) => {
    await pages.register(helmet, {
      strictTransportSecurity: isSecure && { includeSubDomains: false },
      contentSecurityPolicy: {
        directives: {
          // The console converts audio with a WebAssembly encoder.
          scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
          workerSrc: ["'self'", 'blob:'],
          styleSrc: ["'self'", "'unsafe-inline'"],
          connectSrc: [...ownFiles, publicUrl.replace(/^http/, 'ws'), ...crashReports],
          fontSrc: ownFiles,
          imgSrc: ownFiles,
          mediaSrc: ownFiles,
          upgradeInsecureRequests: isSecure ? [] : null,
        },
      },
    });
    pages.get(CONSOLE_PATH, (_request, reply) => reply.redirect(`${CONSOLE_PATH}/`));
    await pages.register(singlePageApp(webApps.console), { prefix: CONSOLE_PATH });
    await pages.register(singlePageApp(webApps.student));
  });
}
