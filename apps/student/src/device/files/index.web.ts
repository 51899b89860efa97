import { indexedDb } from '../indexed-db';
import { DiskFullError } from './disk-full';
import type { FileSystem } from './file-system';

const { reading, writing, remove } = indexedDb<Blob>('files');

const inside = (folder: string) => IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);

const objectUrls = new Map<string, string>();

async function read(path: string) {
  const blob = await (await reading()).get(path);
  if (!blob) throw new Error(`There is no file at ${path}.`);
  return blob;
}

async function write(path: string, blob: Blob) {
  const { store, done } = await writing();
  await Promise.all([store.put(blob, path), done]).catch((cause: unknown) => {
    throw new DiskFullError({ cause });
  });
  objectUrls.delete(path);
}

export const files: FileSystem = {
  read,

  async download(url, path, { signal, onProgress }) {
    const { ok, status, body, headers } = await fetch(url, { signal });
    if (!ok || !body) throw new Error(`The download was answered with ${status}.`);
    let bytesWritten = 0;
    const counter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, output) {
        onProgress({ bytesWritten: (bytesWritten += chunk.length) });
        output.enqueue(chunk);
      },
    });
    await write(path, await new Response(body.pipeThrough(counter), { headers }).blob());
  },

  async freeBytes() {
    const { quota = Infinity, usage = 0 } = isSecureContext
      ? await navigator.storage.estimate()
      : {};
    return quota - usage;
  },

  async list(folder) {
    const paths = await (await reading()).getAllKeys(inside(folder));
    return [...new Set(paths.map((path) => path.slice(folder.length + 1).replace(/\/.*/, '')))];
  },

  async bytesIn(folder) {
    const blobs = await (await reading()).getAll(inside(folder));
    return blobs.reduce((bytes, blob) => bytes + blob.size, 0);
  },

  async address(path) {
    const url = objectUrls.get(path) ?? URL.createObjectURL(await read(path));
    objectUrls.set(path, url);
    return url;
  },

  async adopt(address, path) {
    await write(path, await (await fetch(address)).blob());
    URL.revokeObjectURL(address);
  },

  async move(from, to) {
    const blob = await read(from);
    const { store, done } = await writing();
    await Promise.all([store.put(blob, to), store.delete(from), done]);
  },

  async remove(folder) {
    await remove(inside(folder));
    for (const [path, url] of objectUrls) {
      if (!inside(folder).includes(path)) continue;
      URL.revokeObjectURL(url);
      objectUrls.delete(path);
    }
  },
};
