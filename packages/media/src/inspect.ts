import { MP3, type Input, type Source } from 'mediabunny';
import { withInput } from './open';

export type Flaw = 'UNSUPPORTED_FILE' | 'DAMAGED_FILE' | 'EMPTY_FILE';

/** Codecs are named as in RFC 6381, and an unknown one is the empty string. */
export interface Contents {
  /** The container's, so an MP4 is `video/mp4` even if it holds only sound. */
  mimeType: string;
  startMs: number;
  durationMs: number;
  audio: { codec: string; sampleRate: number; channels: number } | null;
  video: { codec: string; width: number; height: number } | null;
}

/** Muxers round a stated length, and count padding into it. */
const MISSING_SECONDS = 1;

async function isCutOff(input: Input) {
  // An MP3's stated length may be a guess from its first frame.
  if ((await input.getFormat()) === MP3) return false;
  const stated = (await input.getDurationFromMetadata()) ?? 0;
  return stated - (await input.computeDuration()) > MISSING_SECONDS;
}

async function describe(input: Input): Promise<Contents | Flaw> {
  if (!(await input.canRead())) return 'UNSUPPORTED_FILE';
  const format = await input.getFormat();
  const audio = await input.getPrimaryAudioTrack();
  const video = await input.getPrimaryVideoTrack();
  const tracks = [audio, video].filter((track) => track !== null);
  if (tracks.length === 0 || (await isCutOff(input))) return 'DAMAGED_FILE';

  // A browser's WebM states no length, and a broadcast's clock doesn't start at zero.
  const startMs = Math.max(0, await input.getFirstTimestamp(tracks)) * 1000;
  const durationMs = Math.round((await input.computeDuration(tracks)) * 1000 - startMs);
  if (!Number.isFinite(durationMs)) return 'DAMAGED_FILE';
  if (durationMs <= 0) return 'EMPTY_FILE';

  return {
    mimeType: format.mimeType,
    startMs,
    durationMs,
    audio: audio && {
      codec: (await audio.getCodecParameterString()) ?? '',
      sampleRate: await audio.getSampleRate(),
      channels: await audio.getNumberOfChannels(),
    },
    video: video && {
      codec: (await video.getCodecParameterString()) ?? '',
      width: await video.getDisplayWidth(),
      height: await video.getDisplayHeight(),
    },
  };
}

/** What a sound or video file holds, judged by its bytes alone. */
export const inspect = (source: Source): Promise<Contents | Flaw> =>
  withInput(source, describe).catch((error: unknown) =>
    /unsupported/i.test(String(error)) ? 'UNSUPPORTED_FILE' : 'DAMAGED_FILE',
  );
