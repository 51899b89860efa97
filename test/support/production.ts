import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import { connect } from '../../apps/server/src/platform/database/connect';
import { createSecrets } from '../../apps/server/src/platform/secrets';
import * as allSettings from '../../apps/server/src/settings';
import { createCast } from '../../apps/server/test/cast';
import { freePort } from '../../apps/server/test/free-port';
import { scratchDatabase } from '../../dev/databases';
import { startSmtp } from './smtp';

/** So that no test reaches a real service that a developer's .env names. */
const UNSET = Object.fromEntries(
  Object.values(allSettings)
    .flatMap(({ fields = {} }) => Object.keys(fields))
    .map((name) => [name, '']),
);

/** What `npm start` runs. */
export const PRODUCTION = 'apps/server/dist/main.js';
export const STAND_INS = '--import tsx test/support/stand-in-server.ts';

/** Resolves once the server answers. */
export async function startProcess(env, { program = PRODUCTION, isQuiet = false } = {}) {
  const url = `http://127.0.0.1:${env.PORT}`;
  const child = spawn(process.execPath, program.split(' '), { env });
  const exited = once(child, 'exit');
  let log = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (text) => {
      log += text;
      if (!isQuiet) process.stderr.write(text);
    });
  }

  while (!(await fetch(`${url}/api/health`).catch(() => null))) {
    if (child.exitCode !== null) throw new Error(`The server stopped while starting.\n${log}`);
    await setTimeout(100);
  }
  return {
    url,
    log: () => log,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}

/**
 * The production build on an empty database, with its own SMTP server and folder of files, and ways
 * to set people up through its API.
 */
export async function startProduction(settings = {}, options = {}) {
  const [database, smtp, port] = await Promise.all([scratchDatabase(), startSmtp(), freePort()]);
  const url = `http://127.0.0.1:${port}`;
  const folder = await mkdtemp(join(tmpdir(), 'icc-files-'));
  const env = {
    ...process.env,
    ...UNSET,
    DATABASE_URL: database.url,
    SECRET: randomUUID(),
    PUBLIC_URL: url,
    PORT: String(port),
    SMTP_URL: smtp.url,
    MAIL_FROM: 'office@example.org',
    FILES_DIR: folder,
    LOG_LEVEL: 'warn',
    ...settings,
  };
  const server = await startProcess(env, options);
  const processes = [server];
  const { db } = connect(env.DATABASE_URL, () => undefined);
  const inviter = { db, secrets: createSecrets(env.SECRET), consoleUrl: `${url}/console` };

  return {
    url,
    env,
    db,
    folder,
    server,
    log: server.log,
    inbox: smtp.inbox,
    mailOutage: smtp.outage,
    services: { ...inviter, publicUrl: url },
    ...createCast(url, smtp.inbox, inviter),
    admin: (...args) => promisify(execFile)('npm', ['run', 'admin', '--', ...args], { env }),

    async addProcess(changes) {
      const added = await startProcess({ ...env, PORT: await freePort(), ...changes }, options);
      processes.push(added);
      return added;
    },

    async close() {
      await Promise.all([db.destroy(), ...processes.map(({ stop }) => stop())]);
      await Promise.all([smtp.close(), database.drop(), rm(folder, { recursive: true })]);
    },
  };
}
