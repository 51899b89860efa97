import { fileURLToPath } from 'node:url';
import { diskFiles } from '@icc/disk-files';
import { expoPush } from '@icc/expo-push';
import { janusHost } from '@icc/janus/host';
import { s3Files } from '@icc/s3-files';
import { sentryReporter } from '@icc/sentry/server';
import { smtpMailer } from '@icc/smtp';
import { modelsFrom } from './models';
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
    reportCrash: settings.SENTRY_DSN ? await sentryReporter(settings.SENTRY_DSN) : undefined,
    crashReportsDsn: settings.SENTRY_DSN,
    iosAppId: settings.IOS_APP_ID,
    androidAppId: settings.ANDROID_APP_ID,
    trustedProxies: settings.TRUSTED_PROXIES?.split(/\s*,\s*/),
    webApps: { student: built('student/dist/web'), console: built('console/dist') },
    providers: {
      liveRooms: settings.JANUS_URL
        ? janusHost(
            { url: settings.JANUS_URL, secret: settings.JANUS_SECRET },
            { urls: settings.TURN_URLS?.split(/\s*,\s*/), secret: settings.TURN_SECRET },
          )
        : undefined,
      ...modelsFrom(settings),
      pushSender: settings.PUSH_PROVIDER
        ? expoPush({ accessToken: settings.EXPO_ACCESS_TOKEN })
        : undefined,
      mailer: smtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
      files: settings.S3_URL
        ? s3Files({
            url: settings.S3_URL,
            region: settings.S3_REGION,
            accessKeyId: settings.S3_ACCESS_KEY_ID,
            secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
          })
        : diskFiles(settings.FILES_DIR),
    },
  });

  let closing: Promise<void> | undefined;
  const close = () => void (closing ??= server.close());
  process.on('SIGINT', close).on('SIGTERM', close);

  // Node would print the error whole, with whatever it quotes. The pause lets its report leave.
  process.on('uncaughtException', (err) => {
    server.services.log.fatal({ err }, 'The server crashed');
    setTimeout(() => process.exit(1), 1_000);
  });
}

main().catch(exitWithAdvice);
