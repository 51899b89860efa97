import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { janusHost } from '@icc/janus/host';
import { expect } from '@playwright/test';
import { SCHOOL } from './network';

const SHIPPED = 'adapters/janus/config';

/** Janus, on the files that operators are given. */
export async function startJanus() {
  const gateway = { url: 'ws://127.0.0.1:8188', secret: randomUUID() };
  const values = { JANUS_SECRET: gateway.secret, JANUS_LOCAL_IP: SCHOOL, JANUS_PUBLIC_IP: SCHOOL };
  const folder = await mkdtemp(join(tmpdir(), 'icc-janus-'));
  for (const name of await readdir(SHIPPED)) {
    const text = await readFile(join(SHIPPED, name), 'utf8');
    await writeFile(
      join(folder, name),
      text.replace(/\$\{(\w+)\}/g, (_, variable) => values[variable]),
    );
  }

  let child, exited;
  let log = '';

  async function kill() {
    child.kill('SIGKILL');
    await exited;
  }

  async function start() {
    child = spawn('janus', ['--configs-folder', folder]);
    exited = once(child, 'exit');
    for (const output of [child.stdout, child.stderr]) output.on('data', (text) => (log += text));
    try {
      await expect(() => janusHost(gateway).closeRoom('none')).toPass({
        intervals: [100],
        timeout: 30_000,
      });
    } catch (cause) {
      await kill();
      throw new Error(`Janus did not start:\n${log}`, { cause });
    }
  }

  await start();
  return {
    gateway,
    start,
    kill,
    log: () => log,
    close: () => kill().then(() => rm(folder, { recursive: true })),
  };
}
