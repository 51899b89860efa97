import { LIMITS } from '@icc/domain';
import { createStore, type StoreApi } from 'zustand';
import { faultOf, openMicrophone, type Microphone, type MicrophoneFault } from './microphone';

const TICK_MS = 70;
const LEVELS_KEPT = 120;

/** It stops short of the server's limit, so that a forgotten recording is still accepted. */
const MAX_MS = LIMITS.lessonMediaMs - 60_000;

/** A store of its own, so that only the meter is drawn again at each tick. Newest level first. */
export type Recording = StoreApi<{ elapsedMs: number; levels: number[] }>;

type OnTake = (take: Blob) => void;

export interface Recorder {
  recording: Recording | null;
  isStarting: boolean;
  problem: MicrophoneFault | null;
  /** During a recording, it delivers that take and begins the next on the same microphone. */
  start: (onTake: OnTake) => void;
  stop: () => void;
  discard: () => void;
}

function record(microphone: Microphone, onTake: OnTake, onInterrupted: () => void) {
  const recorder = new MediaRecorder(microphone.stream, { audioBitsPerSecond: 96_000 });
  const recording: Recording = createStore(() => ({ elapsedMs: 0, levels: new Array<number>() }));
  const startedAt = performance.now();
  let hasSound = false;

  const ticker = setInterval(() => {
    const level = microphone.level();
    const elapsedMs = performance.now() - startedAt;
    hasSound ||= level > 0;
    recording.setState(({ levels }) => ({
      elapsedMs,
      levels: [level, ...levels.slice(0, LEVELS_KEPT)],
    }));
    // Unplugging the microphone stops the recorder, which still delivers the take.
    if (elapsedMs > MAX_MS || recorder.state === 'inactive') onInterrupted();
  }, TICK_MS);

  recorder.ondataavailable = ({ data }) => onTake(data);
  recorder.start();

  function finish(isKept: boolean) {
    clearInterval(ticker);
    if (!isKept) recorder.ondataavailable = null;
    recorder.stop();
    return { hasSound };
  }
  return { microphone, recording, finish };
}

export const createRecorder = () =>
  createStore<Recorder>((set) => {
    let running: ReturnType<typeof record> | undefined;
    let opening: Promise<Microphone> | undefined;

    function begin(microphone: Microphone, onTake: OnTake) {
      running?.finish(true);
      running = record(microphone, onTake, () => end(true));
      set({ recording: running.recording, isStarting: false });
    }

    function end(isKept: boolean) {
      const isSilent = running?.finish(isKept).hasSound === false;
      running?.microphone.close();
      running = opening = undefined;
      set({ recording: null, isStarting: false, problem: isKept && isSilent ? 'silent' : null });
    }

    function start(onTake: OnTake) {
      if (running) return begin(running.microphone, onTake);
      set({ isStarting: true, problem: null });
      const request = (opening = openMicrophone());
      // The teacher may have moved on while the browser was asking for permission.
      request.then(
        (microphone) => (request === opening ? begin(microphone, onTake) : microphone.close()),
        (error: unknown) => set({ isStarting: false, problem: faultOf(error) }),
      );
    }

    return {
      recording: null,
      isStarting: false,
      problem: null,
      start,
      stop: () => end(true),
      discard: () => end(false),
    };
  });
