import { LIMITS } from '@icc/domain';
import type { Reading } from '../../device/audio/recording';

const SHORTEST_TAKE_MS = 500;
/** Below a quiet room, so only a dead or muted microphone is refused, and never a shy child. */
const SILENCE_DECIBELS = -60;

export interface Take {
  durationMs: number;
  decibels: number[];
}

export const withReading = ({ durationMs, decibels }: Take, reading: Reading): Take => ({
  // A recorder that the system has stopped reads zero.
  durationMs: Math.min(Math.max(Math.round(reading.durationMs), durationMs), LIMITS.recordingMs),
  decibels: decibels.concat(reading.decibels ?? []),
});

export function faultOf({ durationMs, decibels }: Take) {
  if (durationMs < SHORTEST_TAKE_MS) return 'tooShort';
  const isSilent = decibels.length > 0 && decibels.every((level) => level < SILENCE_DECIBELS);
  return isSilent ? 'silent' : null;
}
