import { Platform } from 'react-native';

/** Each file's size, by its uri. */
export const disk = new Map<string, number>();
/** What each address serves, whatever its query. `cutAt` drops the connection part-way. */
export const served = new Map<string, { bytes: number; cutAt?: number; hangs?: boolean }>();
/** The bytes of the few files whose contents matter. */
export const contents = new Map<string, Uint8Array>();
export const downloaded: string[] = [];
export const drive = { isFull: false };

beforeEach(() => {
  disk.clear();
  served.clear();
  contents.clear();
  downloaded.length = 0;
  drive.isFull = false;
});

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');
const made = new Set<string>();

class Entry {
  uri: string;
  constructor(...parts) {
    this.uri = join(parts);
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get parentDirectory() {
    return new Directory(this.uri.replace(/\/[^/]+$/, ''));
  }
}

export class Directory extends Entry {
  get exists() {
    return [...made, ...disk.keys()].some((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
  get size() {
    return this.inside().reduce((bytes, uri) => bytes + disk.get(uri), 0);
  }
  inside() {
    if (!this.exists) throw new Error(`No such directory: ${this.uri}`);
    return [...disk.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
  create({ intermediates, idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error('The directory already exists.');
    if (!this.parentDirectory.exists && !intermediates) throw new Error('It has no parent.');
    made.add(this.uri);
  }
  list() {
    const names = this.inside().map((uri) => uri.slice(this.uri.length + 1).split('/')[0]);
    return [...new Set(names)].map((name) => new Entry(this, name));
  }
  delete() {
    for (const uri of this.inside()) disk.delete(uri);
    for (const uri of made) if (`${uri}/`.startsWith(`${this.uri}/`)) made.delete(uri);
  }
}

export class File extends Entry {
  static async downloadFileAsync(url, file, { idempotent, signal } = {}) {
    const [address] = url.split('?');
    const reply = served.get(address);
    downloaded.push(address);
    if (!reply || signal?.aborted) throw new Error('Unable to download.');
    if (disk.has(file.uri) && !idempotent) throw new Error('The destination already exists.');
    if (reply.cutAt === undefined) return void disk.set(file.uri, reply.bytes);

    // Android streams into the destination itself.
    if (Platform.OS === 'android') disk.set(file.uri, reply.cutAt);
    if (reply.hangs) await new Promise((resolve) => signal.addEventListener('abort', resolve));
    throw new Error('The connection was lost.');
  }
  get exists() {
    return disk.has(this.uri);
  }
  get size() {
    return disk.get(this.uri) ?? 0;
  }
  bytesSync() {
    return contents.get(this.uri) ?? new Uint8Array(this.size);
  }
  write(bytes) {
    if (drive.isFull) throw new Error('No space left on device.');
    disk.set(this.uri, bytes.length);
    contents.set(this.uri, bytes);
  }
  async copy(to, { overwrite } = {}) {
    if (drive.isFull) throw new Error('No space left on device.');
    if (!to.parentDirectory.exists) throw new Error('The destination has no folder.');
    if (disk.has(to.uri) && !overwrite) throw new Error('The destination already exists.');
    disk.set(to.uri, this.size);
  }
  async move(to, options) {
    await this.copy(to, options);
    this.delete();
  }
  delete() {
    if (!disk.delete(this.uri)) throw new Error(`No such file: ${this.uri}`);
  }
}

export const Paths = {
  get availableDiskSpace() {
    return drive.isFull ? 0 : 8e9;
  },
  document: new Directory('file:///document'),
  cache: new Directory('file:///cache'),
};
