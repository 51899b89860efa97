import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import { freePort } from '../../apps/server/test/free-port';
import { scratchDatabase } from '../../dev/databases';
import { startSmtp } from './smtp';

/** What `npm start` runs. */
export const PRODUCTION = 'apps/server/dist/main.js';
export const STAND_INS = '--import tsx test/support/stand-in-server.ts';

/** Resolves once the server answers. */
export async function startProcess(env, program = PRODUCTION) {
  const child = spawn(process.execPath, program.split(' '), { env, stdio: 'inherit' });
  const exited = once(child, 'exit');
  while (!(await fetch(`http://127.0.0.1:${env.PORT}/api/health`).catch(() => null))) {
    if (child.exitCode !== null) throw new Error('The server stopped while starting.');
    await setTimeout(100);
  }
  return {
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}

/** The production build on an empty database, with its own SMTP server and folder of files. */
export async function startProduction(settings = {}, program = PRODUCTION) {
  const [database, smtp, port] = await Promise.all([scratchDatabase(), startSmtp(), freePort()]);
  const url = `http://127.0.0.1:${port}`;
  const env = {
    ...process.env,
    DATABASE_URL: database.url,
    SECRET: randomUUID(),
    PUBLIC_URL: url,
    HOST: '127.0.0.1',
    PORT: String(port),
    SMTP_URL: smtp.url,
    MAIL_FROM: 'office@example.org',
    FILES_DIR: await mkdtemp(join(tmpdir(), 'icc-files-')),
    LOG_LEVEL: 'warn',
    ...settings,
  };
  const server = await startProcess(env, program);

  return {
    url,
    env,
    server,
    inbox: smtp.inbox,
    admin: (...args) => promisify(execFile)('npm', ['run', 'admin', '--', ...args], { env }),
    async close() {
      await server.stop();
      await Promise.all([smtp.close(), database.drop(), rm(env.FILES_DIR, { recursive: true })]);
    },
  };
}
