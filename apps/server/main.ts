import { fileURLToPath } from 'node:url';
import { diskFiles } from '@icc/disk-files';
import { janusHost } from '@icc/janus/host';
import { smtpMailer } from '@icc/smtp';
import { exitWithAdvice } from './src/platform/setup-error';
import { janusSettings, readSettings, serverSettings } from './src/settings';
import { startServer } from './src/start';

/** This file runs as `apps/server/dist/main.js`. */
const built = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

function liveRooms() {
  const { JANUS_URL, JANUS_SECRET, TURN_URLS, TURN_SECRET } = readSettings(janusSettings);
  const turn = TURN_URLS ? { urls: TURN_URLS.split(/\s*,\s*/), secret: TURN_SECRET } : undefined;
  return JANUS_URL ? janusHost({ url: JANUS_URL, secret: JANUS_SECRET }, turn) : undefined;
}

async function main() {
  const settings = readSettings(serverSettings);
  const server = await startServer({
    databaseUrl: settings.DATABASE_URL,
    secret: settings.SECRET,
    publicUrl: settings.PUBLIC_URL,
    host: settings.HOST,
    port: settings.PORT,
    logLevel: settings.LOG_LEVEL,
    trustedProxies: settings.TRUSTED_PROXIES?.split(/\s*,\s*/),
    webApps: { student: built('student/dist/web'), console: built('console/dist') },
    providers: {
      liveRooms: liveRooms(),
      mailer: smtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
      files: diskFiles(settings.FILES_DIR),
    },
  });

  let closing: Promise<void> | undefined;
  const close = () => void (closing ??= server.close());
  process.on('SIGINT', close).on('SIGTERM', close);
}

main().catch(exitWithAdvice);
