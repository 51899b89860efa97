import { refusal, type PurposeRules } from '@icc/api';
import { audioTreatment, isPhoneVideo } from '@icc/media/playable';
import type { FileStore } from '@icc/ports';
import type { StoredFile } from './stored-files';
import { inspectFile } from './worker/threads';

/** A slow phone stops its recorder late, and the take is no less the child's work. */
const OVERRUN_MS = 5_000;

/** Describes a sound or video by its content, or refuses it. */
export async function examine(files: FileStore, file: StoredFile, rules: PurposeRules) {
  const contents = await inspectFile(files, file);
  if (typeof contents === 'string') throw refusal(contents);

  const { durationMs, mimeType, audio, video } = contents;
  const { kind, maxMs = Infinity } = rules;
  const treatment = audioTreatment(contents);
  if (kind === 'video' ? !isPhoneVideo(contents) : !treatment) throw refusal('UNSUPPORTED_FILE');
  if (durationMs > maxMs + OVERRUN_MS) throw refusal('TOO_LONG', { limit: maxMs / 60_000 });

  if (video) return { type: 'video/mp4', durationMs, width: video.width, height: video.height };
  // Naming the codec keeps an unconverted MP4 from passing for a final one.
  const type = treatment === 'none' ? 'audio/mpeg' : `${mimeType}; codecs=${audio?.codec}`;
  return { type, durationMs };
}
