import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { diskFiles } from '.';
import { chunks, testFileStore } from '../../../test/support/file-store-contract';

const folder = await mkdtemp(join(tmpdir(), 'icc-disk-'));
const files = diskFiles(folder);
afterAll(() => rm(folder, { recursive: true }));

testFileStore(files);

test('a failed write leaves no part in the folder', async () => {
  const content = chunks('alif', () => Promise.reject(new Error('The connection dropped.')));
  await expect(files.put('key-1', content, 9)).rejects.toThrow('dropped');
  expect(await readdir(join(folder, 'ke'))).toEqual([]);
});

test('a key cannot name a path', async () => {
  await expect(files.put('../outside', chunks('alif'), 4)).rejects.toThrow('letters, digits');
});
