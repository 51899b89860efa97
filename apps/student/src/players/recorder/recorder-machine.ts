import { createStore } from 'zustand';
import { startRecording } from '../../device/audio/microphone';
import type { RecordedFile, Recording } from '../../device/audio/recording';
import { endTurn, takeTurn } from '../../ui/media';
import { followRecording, type Deliver, type StopReason } from './follow-recording';
import { faultOf, type Take } from './take';

export type RecorderNote =
  StopReason | ('refused' | 'unavailable' | 'tooShort' | 'silent' | 'notSaved');

interface RecorderState extends Take {
  phase: 'idle' | 'starting' | 'recording' | 'saving';
  /** Why the last take ended as it did. */
  note: RecorderNote | null;
}

const FRESH: RecorderState = { phase: 'idle', note: null, durationMs: 0, decibels: [] };

/** It outlives its screen, so that a take is still saved when the student has left. */
export function createRecorder() {
  const store = createStore(() => FRESH);
  const turn = { isRecording: true, stop: () => stop('interrupted') };
  /** What stopping means depends on the phase. */
  let stop: (reason: StopReason | null) => void | Promise<void> = () => undefined;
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

  async function finish(recording: Recording, deliver: Deliver, reason: StopReason | null) {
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
    const stopFollowing = followRecording(recording, {
      deliver,
      onReading: store.setState,
      onMustStop: (reason) => void stop(reason),
    });

    stop = (reason) => {
      const savingSoFar = stopFollowing();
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
