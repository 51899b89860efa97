import { fileURLToPath } from 'node:url';
import { diskFiles } from '@icc/disk-files';
import { smtpMailer } from '@icc/smtp';
import { exitWithAdvice } from './src/platform/setup-error';
import { readSettings, serverSettings } from './src/settings';
import { startServer } from './src/start';

/** This file runs as `apps/server/dist/main.js`. */
const built = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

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
      mailer: smtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
      files: diskFiles(settings.FILES_DIR),
    },
  });

  let closing: Promise<void> | undefined;
  const close = () => void (closing ??= server.close());
  process.on('SIGINT', close).on('SIGTERM', close);
}

main().catch(exitWithAdvice);
