import { availableParallelism } from 'node:os';
import { buffer } from 'node:stream/consumers';
import { MessageChannel } from 'node:worker_threads';
import type { FileStore } from '@icc/ports';
import { Piscina } from 'piscina';
import type * as worker from './media-worker';

export interface StoredFile {
  key: string;
  bytes: number;
}

type Task = keyof typeof worker;

function createPool<Name extends Task>(files: FileStore, name: Name, timeoutMs: number) {
  const pool = new Piscina<worker.RemoteFile, Awaited<ReturnType<(typeof worker)[Name]>>>({
    filename: new URL('./media-worker.js', import.meta.url).href,
    name,
    minThreads: 0,
    maxThreads: Math.min(4, Math.ceil(availableParallelism() / 2)),
    idleTimeout: 5 * 60_000,
    // The encoder has a thread of its own, which must be able to end after a task has.
    atomics: 'disabled',
    resourceLimits: { maxOldGenerationSizeMb: 512 },
  });

  async function run({ key, bytes }: StoredFile) {
    const { port1: requests, port2: port } = new MessageChannel();
    const stop = new AbortController();
    const timer = setTimeout(() => stop.abort(new Error(`${name} took too long.`)), timeoutMs);

    // A failing store ends the task, so that its fault is never taken for the file's.
    requests.on('message', ({ range, replyTo }: worker.RangeRequest) => {
      buffer(files.read(key, range)).then(
        (data) => replyTo.postMessage(data),
        (error: unknown) => stop.abort(error),
      );
    });

    try {
      return await pool.run({ port, bytes }, { transferList: [port], signal: stop.signal });
    } finally {
      clearTimeout(timer);
      requests.close();
    }
  }

  return { run, close: () => pool.destroy() };
}

/**
 * Sound and video are parsed off the main thread, where a hostile file can be stopped. There are
 * two pools, so that an upload's reply never waits behind a long conversion.
 */
export function createMediaThreads(files: FileStore) {
  const inspecting = createPool(files, 'inspectFile', 2 * 60_000);
  const converting = createPool(files, 'convertFile', 30 * 60_000);

  return {
    inspect: inspecting.run,
    convert: converting.run,
    close: () => Promise.all([inspecting.close(), converting.close()]),
  };
}

export type MediaThreads = ReturnType<typeof createMediaThreads>;
