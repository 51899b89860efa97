export interface Reading {
  durationMs: number;
  /** Below full scale, so 0 is the loudest. Null while the device can't tell. */
  decibels: number | null;
  /** False once the system has taken the microphone away, as it does for a call. */
  isLive: boolean;
}

/** What was recorded, before it has a place among a student's files. */
export interface RecordedFile {
  address: string;
  extension: string;
  discard: () => void;
}

export interface Recording {
  read: () => Reading;
  /** A playable copy of what has been recorded up to now. Null while there is none. */
  soFar: () => Promise<RecordedFile | null>;
  /** Frees the microphone. Null if nothing was written. */
  stop: () => Promise<RecordedFile | null>;
}

/** Rejects when there is no microphone, or another app holds it. */
export type StartRecording = () => Promise<Recording | 'refused'>;

export const BITS_PER_SECOND = 64_000;
