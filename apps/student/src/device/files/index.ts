import { Directory, File, Paths } from 'expo-file-system';
import type { FileSystem } from './file-system';

// Not the cache folder, which a phone that is short of space empties unasked.
const folderAt = (path: string) => new Directory(Paths.document, 'media', path);
const fileAt = (path: string) => new File(Paths.document, 'media', path);

function destination(path: string) {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

const ifExists = <Result>(path: string, use: (folder: Directory) => Result) =>
  Promise.resolve(folderAt(path)).then((folder) => (folder.exists ? use(folder) : undefined));

export const files: FileSystem = {
  list: async (path) =>
    (await ifExists(path, (folder) => folder.list().map(({ name }) => name))) ?? [],
  bytesIn: async (path) => (await ifExists(path, (folder) => folder.size)) ?? 0,
  freeBytes: () => Promise.resolve(Paths.availableDiskSpace),
  address: (path) => Promise.resolve(fileAt(path).uri),
  read: (path) => Promise.resolve(fileAt(path)),
  async download(url, path, options) {
    await File.downloadFileAsync(url, destination(path), { idempotent: true, ...options });
  },
  adopt: (address, path) => new File(address).move(destination(path), { overwrite: true }),
  move: (from, to) => fileAt(from).move(destination(to), { overwrite: true }),
  remove: (path) => ifExists(path, (folder) => folder.delete()),
};
