import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import concurrently from 'concurrently';
import { connect } from '../apps/server/src/platform/database/connect';
import { migrate } from '../apps/server/src/platform/database/migrate';
import { exitWithAdvice, SetupError } from '../apps/server/src/platform/setup-error';
import { isOnLan, listenHost, LOOPBACK, places } from './addresses';
import { createDatabaseIfMissing, DATABASE_URL } from './databases';
import { greeting } from './greeting';

async function ensureFree({ port, setting }: { port: number; setting: string }) {
  const probe = createServer().listen(port, listenHost);
  await once(probe, 'listening').catch(() => {
    throw new SetupError(
      `Port ${port} is in use: stop the program that has it, or set ${setting} in .env to another.`,
    );
  });
  await once(probe.close(), 'close');
}

async function untilAnswering(port: number, path: string) {
  while (!(await fetch(`http://${LOOPBACK}:${port}${path}`).catch(() => null)))
    await setTimeout(300);
}

const programs = [
  {
    name: 'server',
    command: `tsx watch --clear-screen=false --import ./dev/typescript-in-workers.js dev/server.ts ${isOnLan ? '--lan' : ''}`,
  },
  {
    name: 'console',
    command: `vite dev/console --host ${listenHost} --port ${places.console.port} --strictPort --logLevel warn`,
    env: { VITE_SERVER_URL: places.server.url, VITE_STUDENT_URL: places.student.url },
  },
  {
    name: 'student',
    cwd: 'dev/student',
    command: `expo start --port ${places.student.port} --host ${isOnLan ? 'lan' : 'localhost'}`,
    env: {
      EXPO_PUBLIC_SERVER_URL: places.server.url,
      EXPO_PUBLIC_CONSOLE_ORIGIN: places.console.url,
      EXPO_PUBLIC_PUSH_FEED_URL: places.pushFeed.url,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DEPENDENCY_VALIDATION: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      // Expo listens on whichever address "localhost" resolves to first.
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
  },
];

async function main() {
  for (const place of Object.values(places)) await ensureFree(place);
  await createDatabaseIfMissing(DATABASE_URL);
  const { db } = connect(DATABASE_URL, exitWithAdvice);
  await migrate(db);

  concurrently(programs, {
    killOthersOn: ['success', 'failure'],
    prefixColors: ['dim'],
  }).result.then(
    () => process.exit(0),
    () => process.exit(1),
  );

  await untilAnswering(places.inbox.port, '/');
  await untilAnswering(places.console.port, '/');
  await untilAnswering(places.student.port, '/status');
  console.log(await greeting(db));
  await db.destroy();
}

main().catch(exitWithAdvice);
