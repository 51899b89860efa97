import { LIMITS } from '@icc/domain';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import { startRecording } from '../../device/audio/microphone';
import type { RecordedFile, Recording } from '../../device/audio/recording';
import { endTurn, takeTurn } from '../../ui/media';

const READING_EVERY_MS = 100;
const SAVE_EVERY_MS = 1_500;
const SHORTEST_TAKE_MS = 500;
/** Below a quiet room, so only a dead or muted microphone is refused, and never a shy child. */
const SILENCE_DECIBELS = -60;

type StopReason = 'interrupted' | 'timeUp' | null;

export type RecorderNote =
  NonNullable<StopReason> | ('refused' | 'unavailable' | 'tooShort' | 'silent' | 'notSaved');

interface RecorderState {
  phase: 'idle' | 'starting' | 'recording' | 'saving';
  /** Why the last take ended as it did. */
  note: RecorderNote | null;
  durationMs: number;
  decibels: number[];
}

/** Stores a take, or more of it, and makes it the answer. It rejects if that could not be done. */
type Deliver = (file: RecordedFile, durationMs: number) => Promise<void>;

const FRESH: RecorderState = { phase: 'idle', note: null, durationMs: 0, decibels: [] };

function faultOf({ durationMs, decibels }: RecorderState): RecorderNote | null {
  if (durationMs < SHORTEST_TAKE_MS) return 'tooShort';
  const isSilent = decibels.length > 0 && decibels.every((level) => level < SILENCE_DECIBELS);
  return isSilent ? 'silent' : null;
}

/** It outlives its screen, so that a take is still saved when the student has left. */
export function createRecorder() {
  const store = createStore(() => FRESH);
  const turn = { isRecording: true, stop: () => stop('interrupted') };
  /** What stopping means depends on the phase. */
  let stop: (reason: StopReason) => void | Promise<void> = () => undefined;
  let unsaved: { file: RecordedFile; deliver: Deliver } | null = null;

  function rest(note: RecorderNote | null) {
    stop = () => undefined;
    store.setState({ phase: 'idle', note });
    endTurn(turn);
  }

  function whileSaving(work: Promise<RecorderNote | null>) {
    const saved = work.then(rest, () => rest('notSaved'));
    stop = () => saved;
    store.setState({ phase: 'saving' });
    return saved;
  }

  async function save(file: RecordedFile, deliver: Deliver) {
    unsaved = { file, deliver };
    await deliver(file, store.getState().durationMs);
    unsaved = null;
  }

  async function finish(recording: Recording, deliver: Deliver, reason: StopReason) {
    const file = await recording.stop().catch(() => null);
    const fault = faultOf(store.getState());
    if (fault || !file) {
      file?.discard();
      return fault ?? 'unavailable';
    }
    await save(file, deliver);
    return reason;
  }

  function follow(recording: Recording, deliver: Deliver) {
    function read() {
      const reading = recording.read();
      store.setState(({ durationMs, decibels }) => ({
        // A recorder that the system has stopped reads zero.
        durationMs: Math.min(
          Math.max(Math.round(reading.durationMs), durationMs),
          LIMITS.recordingMs,
        ),
        decibels: decibels.concat(reading.decibels ?? []),
      }));
      return reading;
    }

    // So that a reload or a crash costs only the last moments.
    let savingSoFar: Promise<void> | undefined;
    const saving = setInterval(() => {
      const file = !savingSoFar && !faultOf(store.getState()) && recording.soFar();
      if (!file) return;
      savingSoFar = deliver(file, store.getState().durationMs)
        .catch(file.discard)
        .finally(() => (savingSoFar = undefined));
    }, SAVE_EVERY_MS);

    const ticking = setInterval(() => {
      const { isLive, durationMs } = read();
      if (!isLive) void stop('interrupted');
      else if (durationMs >= LIMITS.recordingMs) void stop('timeUp');
    }, READING_EVERY_MS);

    // Left alone, a phone would pause here and then resume unasked. An iPhone's app switcher, from
    // which the app can be closed, is only "inactive".
    const leaving = AppState.addEventListener('change', (state) => {
      if (state !== 'active') void stop('interrupted');
    });

    stop = (reason) => {
      clearInterval(ticking);
      clearInterval(saving);
      leaving.remove();
      read();
      const deliverLast: Deliver = async (...take) => {
        await savingSoFar;
        await deliver(...take);
      };
      return whileSaving(finish(recording, deliverLast, reason));
    };
    unsaved?.file.discard();
    unsaved = null;
    store.setState({ ...FRESH, phase: 'recording' });
  }

  async function start(deliver: Deliver) {
    if (store.getState().phase !== 'idle') return;
    // The permission prompt may stay open for ever, and a test's clock must not wait for it.
    const starting = new AbortController();
    stop = () => {
      starting.abort();
      rest(null);
    };
    store.setState({ phase: 'starting', note: null });

    await takeTurn(turn);
    const recording = await startRecording().catch(() => 'unavailable' as const);
    if (starting.signal.aborted) {
      if (typeof recording !== 'string') (await recording.stop())?.discard();
    } else if (typeof recording === 'string') rest(recording);
    else follow(recording, deliver);
  }

  async function saveAgain() {
    if (!unsaved || store.getState().phase !== 'idle') return;
    void takeTurn(turn);
    await whileSaving(save(unsaved.file, unsaved.deliver).then(() => null));
  }

  return { store, start, saveAgain, stop: () => stop(null) };
}

export type RecorderMachine = ReturnType<typeof createRecorder>;
