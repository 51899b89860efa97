import { openDB, type DBSchema, type IDBPDatabase } from 'idb';
import type { FileSystem } from './file-system';

interface Schema extends DBSchema {
  files: { key: string; value: Blob };
}

let opened: Promise<IDBPDatabase<Schema>> | undefined;
const database = () =>
  (opened ??= openDB<Schema>('media', 1, {
    upgrade(created) {
      created.createObjectStore('files');
    },
  }));

const writing = async () =>
  (await database()).transaction('files', 'readwrite', { durability: 'strict' });

const inside = (folder: string) => IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);

const objectUrls = new Map<string, string>();

async function read(path: string) {
  const blob = await (await database()).get('files', path);
  if (!blob) throw new Error(`There is no file at ${path}.`);
  return blob;
}

async function download(url: string, path: string, signal?: AbortSignal) {
  const response = await fetch(url, { signal });
  if (!response.ok) throw new Error(`The download was answered with ${response.status}.`);
  const blob = await response.blob();
  const { store, done } = await writing();
  await Promise.all([store.put(blob, path), done]);
}

export const files: FileSystem = {
  read,
  download,

  async list(folder) {
    const paths = await (await database()).getAllKeys('files', inside(folder));
    return [...new Set(paths.map((path) => path.slice(folder.length + 1).replace(/\/.*/, '')))];
  },

  async bytesIn(folder) {
    const blobs = await (await database()).getAll('files', inside(folder));
    return blobs.reduce((bytes, blob) => bytes + blob.size, 0);
  },

  async address(path) {
    const url = objectUrls.get(path) ?? URL.createObjectURL(await read(path));
    objectUrls.set(path, url);
    return url;
  },

  async adopt(address, path) {
    await download(address, path);
    URL.revokeObjectURL(address);
  },

  async move(from, to) {
    const blob = await read(from);
    const { store, done } = await writing();
    await Promise.all([store.put(blob, to), store.delete(from), done]);
  },

  async remove(folder) {
    await (await database()).delete('files', inside(folder));
    for (const [path, url] of objectUrls) {
      if (!inside(folder).includes(path)) continue;
      URL.revokeObjectURL(url);
      objectUrls.delete(path);
    }
  },
};
