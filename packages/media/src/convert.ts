import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { canEncodeVideo, Conversion, Mp4OutputFormat, Output, Quality } from 'mediabunny';
import type { ConversionOptions, IsobmffOutputFormatOptions, Source, Target } from 'mediabunny';
import type { Contents } from './inspect';
import { withInput } from './open';
import { hasPhonePicture, hasPhoneSound } from './playable';

export interface ConversionTask {
  source: Source;
  contents: Contents;
  target: Target;
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** This browser or server has no decoder or encoder for one of the tracks. */
export class NoCodecError extends Error {}

const AAC_RATES = [8_000, 16_000, 22_050, 24_000, 32_000, 44_100, 48_000];

/** A camera records at 17 Mbit/s or more, which no poor network streams. */
const MAX_COPIED_BITS_PER_SECOND = 3_000_000;

/** A voice needs one channel, and 64 kbit/s keeps the sounds of its letters apart. */
function soundFor(contents: Contents): ConversionOptions['audio'] {
  if (hasPhoneSound(contents)) return {};
  return {
    codec: 'aac',
    numberOfChannels: 1,
    sampleRate: AAC_RATES.find((rate) => rate === contents.audio?.sampleRate) ?? 48_000,
    quality: new Quality({ bitrate: 64_000 }),
  };
}

async function pictureFor({ source, contents }: ConversionTask) {
  const bitsPerSecond = ((await source.getSize()) * 8_000) / contents.durationMs;
  const isWorthShrinking =
    bitsPerSecond > MAX_COPIED_BITS_PER_SECOND && (await canEncodeVideo('avc'));
  if (!contents.video || (hasPhonePicture(contents) && !isWorthShrinking)) return {};

  const { width, height } = contents.video;
  const scale = Math.min(1, 1280 / Math.max(width, height), 720 / Math.min(width, height));
  const even = (side: number) => 2 * Math.round((side * scale) / 2);
  return {
    codec: 'avc',
    width: even(width),
    height: even(height),
    fit: 'contain',
    quality: new Quality('medium'),
    keyFrameInterval: 2,
  } satisfies ConversionOptions['video'];
}

const toMp4 = (
  { source, target, onProgress, signal }: ConversionTask,
  format: IsobmffOutputFormatOptions,
  options: Pick<ConversionOptions, 'audio' | 'video' | 'trim'>,
) =>
  withInput(source, async (input) => {
    // Node has no AAC encoder, and those of browsers take only some rates.
    registerAacEncoder();
    const conversion = await Conversion.init({
      ...options,
      input,
      output: new Output({ target, format: new Mp4OutputFormat(format) }),
      tracks: 'primary',
      // A phone's tags say where the teacher lives.
      tags: {},
      showWarnings: false,
    });
    const losesTrack = conversion.discardedTracks.some(
      ({ reason }) => reason !== 'discarded_by_user',
    );
    if (losesTrack || !conversion.isValid) throw new NoCodecError('No codec for a track.');

    signal?.throwIfAborted();
    signal?.addEventListener('abort', () => void conversion.cancel());
    conversion.onProgress = onProgress;
    await conversion.execute();
  });

/** AAC in M4A, with the index first. It stops at the inspected length, whatever the file holds. */
export const convertAudio = (task: ConversionTask) =>
  toMp4(
    task,
    { fastStart: 'in-memory' },
    {
      audio: soundFor(task.contents),
      video: { discard: true },
      trim: { end: (task.contents.startMs + task.contents.durationMs) / 1000 + 1 },
    },
  );

/** H.264 and AAC in MP4, with the index first. A track that phones play as it is, is copied. */
export const convertVideo = async (task: ConversionTask) =>
  toMp4(
    task,
    { fastStart: 'reserve' },
    { audio: soundFor(task.contents), video: await pictureFor(task) },
  );
