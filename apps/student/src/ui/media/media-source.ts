import { UnreachableError } from '@icc/api';
import type { RecordedFile } from '../../device/audio/recording';
import { requiredContext } from '../../required-context';

/** Where the parts that show media get their files, and where the recorder leaves its own. */
export interface MediaSource {
  /** A file's address. Given one that has just failed, it looks for another. */
  locate: (mediaId: string, failedAddress?: string) => Promise<string>;
  /** Gives the take's media id, once it is safely stored. Given that id, it stores more of it. */
  keepTake: (file: RecordedFile, mediaId?: string) => Promise<string>;
  /** For a take that a newer one has replaced. One that is on its way to the teacher stays. */
  dropTake: (mediaId: string) => Promise<void>;
}

export const [MediaProvider, useMediaSource] = requiredContext<MediaSource>('A media source');

export type MediaProblem = 'offline' | 'failed';

export const problemOf = (error: unknown): MediaProblem =>
  error instanceof UnreachableError ? 'offline' : 'failed';
