import { BufferTarget, StreamTarget } from 'mediabunny';
import { newId } from '../../../platform';

/** Chromium may allow all of a browser's blobs no more than 500 MB together. */
const FITS_IN_MEMORY_BYTES = 100 * 1024 * 1024;

const ABANDONED_MS = 2 * 24 * 60 * 60_000;

function inMemory() {
  const target = new BufferTarget();
  return { target, written: () => new Blob(target.buffer ? [target.buffer] : []) };
}

async function onDisk(signal: AbortSignal) {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle('conversions', { create: true });
  // A file that is still open, or whose tab was closed, is removed by a later conversion.
  const remove = (name: string) => void folder.removeEntry(name).catch(() => undefined);
  for await (const name of folder.keys()) {
    if (Date.now() - parseInt(name) > ABANDONED_MS) remove(name);
  }

  const name = `${Date.now()}-${newId()}`;
  const file = await folder.getFileHandle(name, { create: true });
  signal.addEventListener('abort', () => remove(name));
  const target = new StreamTarget(await file.createWritable(), { chunked: true });
  return { target, written: () => file.getFile() };
}

/** Where a file's conversion is written, and kept until the signal is aborted. */
export const scratchTarget = async (original: Blob, signal: AbortSignal) =>
  original.size <= FITS_IN_MEMORY_BYTES ? inMemory() : onDisk(signal);
