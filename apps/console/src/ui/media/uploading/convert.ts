import { refusal } from '@icc/api';
import { LIMITS } from '@icc/domain';
import { audioTreatment, convertAudio, convertVideo, inspect, NoCodecError } from '@icc/media';
import type { ConversionTask } from '@icc/media';
import { BlobSource, StreamTarget, type StreamTargetChunk } from 'mediabunny';

type Watcher = Pick<ConversionTask, 'onProgress' | 'signal'>;

/** A browser pages a large blob out to disk, where a buffer would have to fit in memory. */
function blobTarget() {
  let blob = new Blob();
  const stream = new WritableStream<StreamTargetChunk>({
    write({ data, position }) {
      const gap = new Uint8Array(Math.max(0, position - blob.size));
      blob = new Blob([blob.slice(0, position), gap, data, blob.slice(position + data.length)]);
    },
  });
  return { target: new StreamTarget(stream, { chunked: true }), written: () => blob };
}

/** Makes a file that the server takes, with the browser's own decoders. */
export async function convert(kind: 'audio' | 'video', file: Blob, watcher: Watcher) {
  const contents = await inspect(new BlobSource(file));
  if (typeof contents === 'string') throw refusal(contents);
  if (!contents[kind]) throw refusal('UNSUPPORTED_FILE');
  if (contents.durationMs > LIMITS.lessonMediaMs) {
    throw refusal('TOO_LONG', { limit: LIMITS.lessonMediaMs / 60_000 });
  }
  if (audioTreatment(contents) === 'none' && file.size <= LIMITS.audioBytes) return file;

  const { target, written } = blobTarget();
  const task = { ...watcher, source: new BlobSource(file), contents, target };
  await (kind === 'audio' ? convertAudio(task) : convertVideo(task)).catch((error: unknown) => {
    if (error instanceof NoCodecError) throw refusal('UNSUPPORTED_FILE');
    const hasBadData = error instanceof DOMException && /^(Encoding|Data)Error$/.test(error.name);
    throw hasBadData ? refusal('DAMAGED_FILE') : error;
  });
  return written();
}
