import { networkInterfaces } from 'node:os';
import { CONSOLE_PATH } from '@icc/api';
import { environment } from '../apps/server/src/settings';

/** `npm run dev -- --lan` opens the servers to the local network, so that a phone can reach them. */
export const isOnLan = process.argv.includes('--lan');

const lanAddress = () =>
  Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

const hostname = (isOnLan && lanAddress()) || 'localhost';

export const LOOPBACK = '127.0.0.1';
export const listenHost = isOnLan ? '0.0.0.0' : LOOPBACK;

function place(setting: string, usualPort: number, host = hostname) {
  const port = Number(environment()[setting] ?? usualPort);
  return { setting, port, url: `http://${host}:${port}` };
}

const server = place('PORT', 4000);

export const places = {
  server,
  pushFeed: place('PUSH_FEED_PORT', server.port + 5),
  console: place('CONSOLE_PORT', 5173),
  student: place('STUDENT_PORT', 8081),
  inbox: place('INBOX_PORT', 4001, 'localhost'),
};

export const consoleUrl = places.console.url + CONSOLE_PATH;
