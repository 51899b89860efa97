import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { afterAll, vi } from 'vitest';
import which from 'which';
import { freePort } from '../../apps/server/test/free-port';

/** SeaweedFS on loopback, with one bucket, until the test file ends. */
export async function startSeaweed() {
  const weed = which.sync('weed', { nothrow: true });
  if (!weed) throw new Error('These tests need SeaweedFS: put "weed" on PATH.');

  const folder = await mkdtemp(join(tmpdir(), 'icc-s3-'));
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = { name: 'icc', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const flags = {
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 100,
    'volume.minFreeSpace': '50MiB',
    s3: true,
    's3.config': join(folder, 's3.json'),
    's3.port.iceberg': 0,
  };
  for (const part of ['master', 'volume', 'filer', 's3']) {
    flags[`${part}.port`] = await freePort();
    flags[`${part}.port.grpc`] = await freePort();
  }
  const args = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const child = spawn(weed, ['server', ...args], { cwd: folder, stdio: 'ignore' });
  const exited = once(child, 'exit');
  afterAll(async () => {
    child.kill('SIGKILL');
    await exited;
    await rm(folder, { recursive: true });
  });

  const url = `http://127.0.0.1:${flags['s3.port']}/media`;
  const credentials = { region: 'us-east-1', accessKeyId: accessKey, secretAccessKey: secretKey };
  const aws = new AwsClient({ ...credentials, service: 's3', retries: 0 });
  await vi.waitUntil(
    async () => {
      await aws.fetch(url, { method: 'PUT' }).catch(() => null);
      return (await aws.fetch(`${url}/probe`, { method: 'PUT', body: 'ready' }).catch(() => null))
        ?.ok;
    },
    { timeout: 90_000, interval: 500 },
  );
  return { url, ...credentials };
}
