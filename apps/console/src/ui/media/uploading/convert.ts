import { refusal } from '@icc/api';
import { LIMITS } from '@icc/domain';
import { audioTreatment, convertAudio, convertVideo, inspect, NoCodecError } from '@icc/media';
import type { ConversionTask } from '@icc/media';
import { BlobSource } from 'mediabunny';
import { scratchTarget } from './scratch-target';

type Watcher = Required<Pick<ConversionTask, 'onProgress' | 'signal'>>;

/** Makes a file that the server takes, with the browser's own decoders. */
export async function convert(kind: 'audio' | 'video', file: Blob, watcher: Watcher) {
  const contents = await inspect(new BlobSource(file));
  if (typeof contents === 'string') throw refusal(contents);
  if (!contents[kind]) throw refusal('UNSUPPORTED_FILE');
  if (contents.durationMs > LIMITS.lessonMediaMs) {
    throw refusal('TOO_LONG', { limit: LIMITS.lessonMediaMs / 60_000 });
  }
  if (audioTreatment(contents) === 'none' && file.size <= LIMITS.audioBytes) return file;

  const { target, written } = await scratchTarget(file, watcher.signal);
  const task = { ...watcher, source: new BlobSource(file), contents, target };
  await (kind === 'audio' ? convertAudio(task) : convertVideo(task)).catch((error: unknown) => {
    if (error instanceof NoCodecError) throw refusal('UNSUPPORTED_FILE');
    const hasBadData = error instanceof DOMException && /^(Encoding|Data)Error$/.test(error.name);
    throw hasBadData ? refusal('DAMAGED_FILE') : error;
  });
  return written();
}
