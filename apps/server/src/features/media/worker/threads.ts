import { availableParallelism } from 'node:os';
import { buffer } from 'node:stream/consumers';
import { MessageChannel } from 'node:worker_threads';
import type { FileStore } from '@icc/ports';
import { Piscina } from 'piscina';
import type * as worker from './media-worker';

type Tasks = typeof worker;

/**
 * Sound and video are parsed off the main thread, where a hostile file can be stopped. Each task
 * has its own pool, so that an upload's reply never waits behind a long conversion.
 */
function onThreads<Name extends keyof Tasks>(name: Name, timeoutMs: number) {
  const pool = new Piscina<worker.RemoteFile, Awaited<ReturnType<Tasks[Name]>>>({
    filename: new URL('./media-worker.js', import.meta.url).href,
    name,
    minThreads: 0,
    maxThreads: Math.min(4, Math.ceil(availableParallelism() / 2)),
    idleTimeout: 5 * 60_000,
    // The encoder has a thread of its own, which must be able to end after its task has.
    atomics: 'disabled',
    resourceLimits: { maxOldGenerationSizeMb: 512 },
  });
  // A thread that dies between tasks is replaced, and must not end the process.
  pool.setMaxListeners(0).on('error', () => undefined);

  return async (files: FileStore, { fileKey, bytes }: { fileKey: string; bytes: number }) => {
    const { port1: requests, port2: port } = new MessageChannel();
    const task = new AbortController();
    const fail = (error: unknown) => task.abort(error);
    const timer = setTimeout(() => fail(new Error(`${name} took too long.`)), timeoutMs);
    pool.on('error', fail);

    // A failing store ends the task, so that its fault is never taken for the file's.
    requests.on('message', ({ range, replyTo }: worker.RangeRequest) => {
      const answer = async () => replyTo.postMessage(await buffer(files.read(fileKey, range)));
      answer().catch(fail);
    });

    try {
      return await pool.run({ port, bytes }, { transferList: [port], signal: task.signal });
    } catch (error) {
      task.signal.throwIfAborted();
      throw error;
    } finally {
      pool.off('error', fail);
      clearTimeout(timer);
      requests.close();
    }
  };
}

export const inspectFile = onThreads('inspectFile', 60_000);
export const convertFile = onThreads('convertFile', 30 * 60_000);
