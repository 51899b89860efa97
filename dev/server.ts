import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { diskFiles } from '@icc/disk-files';
import { modelsFrom } from '../apps/server/models';
import { exitWithAdvice } from '../apps/server/src/platform/setup-error';
import { modelSettings, readSettings } from '../apps/server/src/settings';
import { startServer } from '../apps/server/src/start';
import { consoleUrl, listenHost, LOOPBACK, places } from './addresses';
import { DATABASE_URL } from './databases';
import { ensureSample } from './sample/load';
import { createInbox } from './stand-ins/inbox';
import { serveInbox } from './stand-ins/inbox-page';
import { createPushFeed, servePushFeed } from './stand-ins/push-feed';
import { liveRoomHost } from './stand-ins/live-room-host';
import { scriptedDrafter, scriptedTranscriber } from './stand-ins/models';

/** Made once for this checkout, so that a restart signs nobody out. */
function localSecret(path = '.data/secret') {
  mkdirSync('.data', { recursive: true });
  if (!existsSync(path)) writeFileSync(path, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(path, 'utf8');
}

const inbox = createInbox();
const { drafter = scriptedDrafter, transcriber = scriptedTranscriber } = modelsFrom(
  readSettings(modelSettings),
);
const pushFeed = createPushFeed();

const server = await startServer({
  databaseUrl: DATABASE_URL,
  secret: localSecret(),
  host: listenHost,
  port: places.server.port,
  publicUrl: places.server.url,
  consoleUrl,
  allowedOrigins: [places.console.url, places.student.url],
  logLevel: 'warn',
  providers: {
    drafter,
    transcriber,
    liveRooms: liveRoomHost,
    mailer: inbox.mailer,
    pushSender: pushFeed.sender,
    files: diskFiles('.data/files'),
  },
}).catch(exitWithAdvice);

servePushFeed(pushFeed).listen(places.pushFeed.port, listenHost);
await ensureSample(server.services, inbox);

// Last, because `npm run dev` takes this port's opening to mean that the sample is loaded.
serveInbox(inbox).listen(places.inbox.port, LOOPBACK);
