import { resolve } from 'node:path';
import { diskFiles } from '@icc/disk-files';
import { smtpMailer } from '@icc/smtp';
import { startServer } from '../../apps/server/src/start';
import { liveRoomHost } from '../../dev/stand-ins/live-room-host';

// Serves the builds of the two dev entries, for tests that need a stand-in.

const { env } = process;

await startServer({
  databaseUrl: env.DATABASE_URL,
  secret: env.SECRET,
  publicUrl: env.PUBLIC_URL,
  host: env.HOST,
  port: Number(env.PORT),
  logLevel: env.LOG_LEVEL,
  webApps: { student: resolve('dev/student/dist'), console: resolve('dev/console/dist') },
  providers: {
    liveRooms: liveRoomHost,
    mailer: smtpMailer({ url: env.SMTP_URL, from: env.MAIL_FROM }),
    files: diskFiles(env.FILES_DIR),
  },
});
