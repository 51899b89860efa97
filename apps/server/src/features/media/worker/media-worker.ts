import { MessageChannel, type MessagePort } from 'node:worker_threads';
import { convertAudio, inspect, type Contents, type Flaw } from '@icc/media';
import type { ByteRange } from '@icc/ports';
import { BufferSource, BufferTarget, CustomSource, registerDecoder } from 'mediabunny';
import { WasmOpusDecoder } from './opus';

registerDecoder(WasmOpusDecoder);

/** Codecs pad and trim a sound's ends, by less than this. */
const LOST_MS = 500;

/** The file store belongs to the main thread, which answers requests for ranges on this port. */
export interface RemoteFile {
  port: MessagePort;
  bytes: number;
}

export interface RangeRequest {
  range: ByteRange;
  replyTo: MessagePort;
}

const sourceOf = ({ port, bytes }: RemoteFile) =>
  new CustomSource({
    getSize: () => bytes,
    prefetchProfile: 'network',
    async read(start, end) {
      const { port1: replies, port2: replyTo } = new MessageChannel();
      const request: RangeRequest = { range: { start, end: end - 1 }, replyTo };
      port.postMessage(request, [replyTo]);
      return new Promise<Uint8Array>((resolve) => replies.once('message', resolve)).finally(() =>
        replies.close(),
      );
    },
  });

export const inspectFile = (file: RemoteFile): Promise<Contents | Flaw> => inspect(sourceOf(file));

export async function convertFile(file: RemoteFile): Promise<Uint8Array> {
  const contents = await inspectFile(file);
  if (typeof contents === 'string') throw new Error(`The stored file has a flaw: ${contents}.`);

  const target = new BufferTarget();
  await convertAudio({ source: sourceOf(file), contents, target });
  const converted = new Uint8Array(target.buffer ?? new ArrayBuffer(0));

  // The original is about to be deleted, so the copy must be known to be whole.
  const result = await inspect(new BufferSource(converted));
  if (typeof result === 'string' || result.durationMs < contents.durationMs - LOST_MS) {
    throw new Error('The converted sound is incomplete.');
  }
  return converted;
}
