import type { Sound, SoundEvent } from '../../device/audio/sound';
import { playSound } from '../../device/audio/speaker';
import { problemOf, type MediaProblem, type MediaSource } from './media-source';
import { secondChances } from './second-chance';
import { changeTrack, resetTrack, trackOf, type Track } from './tracks';
import { endTurn, takeTurn } from './turn';

const SLOW_RATE = 0.75;
/** A breath between two hearings. */
const LOOP_GAP_MS = 600;
/** An iPhone whose link has expired may wait for ever rather than fail. */
const STALL_MS = 30_000;

interface Run {
  mediaId: string;
  sound: Sound | null;
  stop: () => void;
}

/** A stretch of a sound. `onEnd` follows only if it is heard out. */
export interface Part {
  fromMs: number;
  untilMs: number;
  onEnd: () => void;
}

let current: Run | null = null;

const runOf = (mediaId: string) => (current?.mediaId === mediaId ? current : null);
const rateOf = (mediaId: string) => (trackOf(mediaId).isSlow ? SLOW_RATE : 1);

/** Plays on from where the track stands. */
export function play(
  mediaId: string,
  { locate }: MediaSource,
  onProblem?: (problem: MediaProblem) => void,
  part?: Part,
) {
  const run: Run = { mediaId, sound: null, stop: () => finish({}) };
  const deservesAnotherTry = secondChances();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function after(delayMs: number, action: () => void) {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  }

  function closeSound() {
    clearTimeout(timer);
    run.sound?.stop();
    run.sound = null;
  }

  function finish(change: Partial<Track>) {
    if (current !== run) return;
    current = null;
    closeSound();
    endTurn(run);
    changeTrack(mediaId, { ...change, status: 'paused' });
    if (change.problem) onProblem?.(change.problem);
  }

  function recover(address: string) {
    if (!deservesAnotherTry(trackOf(mediaId).positionMs)) return finish({ problem: 'failed' });
    closeSound();
    changeTrack(mediaId, { status: 'loading' });
    void open(address);
  }

  function rewind() {
    if (part) {
      finish({ positionMs: 0 });
      return part.onEnd();
    }
    if (!trackOf(mediaId).isLooping) return finish({ positionMs: 0 });
    closeSound();
    changeTrack(mediaId, { positionMs: 0 });
    after(LOOP_GAP_MS, () => void open());
  }

  function follow(event: SoundEvent, address: string) {
    switch (event.type) {
      case 'playing':
        if (part && event.positionMs >= part.untilMs) return rewind();
        after(STALL_MS, () => recover(address));
        return changeTrack(mediaId, { status: 'playing', positionMs: event.positionMs });
      case 'waiting':
        return changeTrack(mediaId, { status: 'loading' });
      case 'interrupted':
        return finish({});
      case 'ended':
        return rewind();
      case 'failed':
        return recover(address);
    }
  }

  async function open(failedAddress?: string) {
    try {
      const [address] = await Promise.all([locate(mediaId, failedAddress), turn]);
      if (current !== run) return;
      const request = { address, fromMs: trackOf(mediaId).positionMs, rate: rateOf(mediaId) };
      run.sound = playSound(request, (event) => follow(event, address));
      after(STALL_MS, () => recover(address));
    } catch (error) {
      finish({ problem: problemOf(error) });
    }
  }

  const turn = takeTurn(run);
  current = run;
  changeTrack(mediaId, {
    status: 'loading',
    problem: null,
    ...(part && { positionMs: part.fromMs }),
  });
  void open();
}

export const pause = (mediaId: string) => runOf(mediaId)?.stop();

export function seek(mediaId: string, positionMs: number) {
  changeTrack(mediaId, { positionMs });
  runOf(mediaId)?.sound?.seek(positionMs);
}

export function setSlow(mediaId: string, isSlow: boolean) {
  changeTrack(mediaId, { isSlow });
  runOf(mediaId)?.sound?.setRate(rateOf(mediaId));
}

/** For when a sound's control leaves the screen. */
export function dismiss(mediaId: string) {
  pause(mediaId);
  resetTrack(mediaId);
}
