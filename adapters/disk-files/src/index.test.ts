import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { beforeEach, expect, test } from 'vitest';
import { diskFiles } from '.';

let folder;
let files;

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'icc-disk-'));
  files = diskFiles(folder);
  return () => rm(folder, { recursive: true });
});

async function* chunks(...steps) {
  for (const step of steps) yield Buffer.from(typeof step === 'string' ? step : await step());
}

test('a file is read back whole, or by a range that includes both ends', async () => {
  await files.put('key-1', chunks('alif ', 'ba'), 7);

  expect(await text(files.read('key-1'))).toBe('alif ba');
  expect(await text(files.read('key-1', { start: 1, end: 3 }))).toBe('lif');
});

test('half a file is never readable', async () => {
  const tryReading = () => text(files.read('key-1')).catch(({ code }) => code);
  await files.put('key-1', chunks('so far: ', tryReading), 14);

  expect(await text(files.read('key-1'))).toBe('so far: ENOENT');
});

test.each([[[]], [['alif']]])('content that fails after %j leaves nothing', async (sent) => {
  const failure = new Error('The connection dropped.');

  await expect(
    files.put(
      'key-1',
      chunks(...sent, () => Promise.reject(failure)),
      9,
    ),
  ).rejects.toBe(failure);
  expect(await readdir(join(folder, 'ke'))).toEqual([]);
});

test('deleting can be repeated', async () => {
  await files.put('key-1', chunks('alif'), 4);
  await files.delete('key-1');
  await files.delete('key-1');

  await expect(text(files.read('key-1'))).rejects.toThrow();
});

test('a key cannot name a path', async () => {
  await expect(files.put('../outside', chunks('alif'), 4)).rejects.toThrow('letters, digits');
});
