import { LIMITS } from '@icc/domain';
import { AppState } from 'react-native';
import type { RecordedFile, Recording } from '../../device/audio/recording';
import { faultOf, withReading, type Take } from './take';

const READING_EVERY_MS = 100;
const SAVE_EVERY_MS = 1_500;

export type StopReason = 'interrupted' | 'timeUp';

/** Stores a take, or more of it, and makes it the answer. It rejects if that could not be done. */
export type Deliver = (file: RecordedFile, durationMs: number) => Promise<void>;

interface Follower {
  deliver: Deliver;
  onReading: (take: Take) => void;
  onMustStop: (reason: StopReason) => void;
}

/**
 * Meters a recording, and saves it as it grows so that a crash costs only its last moments. The
 * returned function ends that, and resolves once no save is under way.
 */
export function followRecording(
  recording: Recording,
  { deliver, onReading, onMustStop }: Follower,
) {
  let take: Take = { durationMs: 0, decibels: [] };
  let saving: Promise<unknown> | undefined;

  function read() {
    const reading = recording.read();
    take = withReading(take, reading);
    onReading(take);
    return reading;
  }

  async function saveSoFar() {
    const { durationMs } = take;
    const file = await recording.soFar();
    if (file) await deliver(file, durationMs).catch(file.discard);
  }

  const timers = [
    setInterval(() => {
      if (!read().isLive) onMustStop('interrupted');
      else if (take.durationMs >= LIMITS.recordingMs) onMustStop('timeUp');
    }, READING_EVERY_MS),

    setInterval(() => {
      if (saving || faultOf(take)) return;
      saving = Promise.allSettled([saveSoFar()]).then(() => (saving = undefined));
    }, SAVE_EVERY_MS),
  ];

  // Left alone, a phone would pause here and then resume unasked. An iPhone's app switcher, from
  // which the app can be closed, is only "inactive".
  const leaving = AppState.addEventListener('change', (state) => {
    if (state !== 'active') onMustStop('interrupted');
  });

  return () => {
    timers.forEach(clearInterval);
    leaving.remove();
    read();
    return saving;
  };
}
