import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { expect, onTestFinished, test, vi } from 'vitest';
import { freePort } from '../apps/server/test/free-port';
import { DATABASE_URL } from '../dev/databases';

vi.setConfig({ testTimeout: 60_000 });

/** The lines with which `npm run dev` gives up under these settings. */
async function failureWith(settings) {
  const ports = {};
  for (const name of ['PORT', 'CONSOLE_PORT', 'STUDENT_PORT', 'INBOX_PORT'])
    ports[name] = await freePort();
  const env = { ...process.env, ...ports, ...settings };
  const failure = await promisify(execFile)('npm', ['run', '--silent', 'dev'], { env }).catch(
    (error) => error,
  );
  expect(failure.code).toBe(1);
  return failure.stderr.trim().split('\n');
}

test('an unreachable database gets one sentence', async () => {
  expect(
    await failureWith({ DATABASE_URL: `postgres://localhost:${await freePort()}/school` }),
  ).toEqual([expect.stringContaining('PostgreSQL could not be reached')]);
});

test('an unknown role gets one sentence', async () => {
  const url = Object.assign(new URL(DATABASE_URL), { username: 'icc_nobody', password: 'none' });
  // A server that asks for passwords doesn't tell an unknown role from a wrong password.
  expect(await failureWith({ DATABASE_URL: url.href })).toEqual([
    expect.stringMatching(/does not know this role|refused the password/),
  ]);
});

test('a port in use gets one sentence that names its setting', async () => {
  const other = createServer().listen(0, '127.0.0.1');
  await once(other, 'listening');
  onTestFinished(() => void other.close());
  const { port } = other.address();

  expect(await failureWith({ CONSOLE_PORT: port })).toEqual([
    `Port ${port} is in use: stop the program that has it, or set CONSOLE_PORT in .env to another.`,
  ]);
});
