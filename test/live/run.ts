import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readlink, rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { DATABASE_URL } from '../../dev/databases';

// Runs the suite in a network namespace of its own, which has no way out and ends with it.
// PostgreSQL is reached from there through a Unix socket, which this process relays.

if (!process.env.SKIP_BUILD) execSync('npm run build', { stdio: 'inherit' });

const { host, port } = new pg.Client(DATABASE_URL);
const socketIn = (folder) => join(folder, `.s.PGSQL.${port}`);
const postgres = host.startsWith('/') ? { path: socketIn(host) } : { host, port, noDelay: true };
const folder = await mkdtemp(join(tmpdir(), 'icc-live-'));
const relay = createServer((socket) => pipeline(socket, connect(postgres), socket, () => {}));
await once(relay.listen(socketIn(folder)), 'listening');

const relayed = new URL(DATABASE_URL);
relayed.searchParams.set('host', folder);
const env = {
  ...process.env,
  DATABASE_URL: relayed.href,
  OUTER_NETWORK: await readlink('/proc/self/ns/net'),
};

try {
  const suite = spawn(
    'unshare',
    ['--net', 'playwright', 'test', '--config', 'test/live', ...process.argv.slice(2)],
    { stdio: 'inherit', env },
  );
  const [code] = await once(suite, 'exit');
  process.exitCode = code ?? 1;
} finally {
  relay.close();
  await rm(folder, { recursive: true });
}
