import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

/** From below the range that the system lends to outgoing connections, which could take it first. */
export async function freePort() {
  const port = randomInt(15_000, 32_000);
  const probe = createServer().listen(port, '127.0.0.1');
  if (!(await once(probe, 'listening').catch(() => null))) return freePort();
  await once(probe.close(), 'close');
  return port;
}
