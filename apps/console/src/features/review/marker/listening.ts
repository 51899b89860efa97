import { momentAround, partAt, startOfPart, type AudioRef } from '@icc/domain';
import type { SyntheticEvent } from 'react';
import { createStore } from 'zustand';
import { pauseOthers } from '../../../ui/media/playback/pause-others';

type MediaEvent = SyntheticEvent<HTMLAudioElement>;

interface Playback {
  element: HTMLAudioElement | null;
  part: number;
  positionMs: number;
  isPlaying: boolean;
  autoPlay: boolean;
}

/** Drives the audio element of a student's recording, or of each of several in turn. */
export function createListening(recordings: AudioRef[], autoPlay: boolean) {
  const unloaded = { element: null, positionMs: 0, isPlaying: false };
  const store = createStore<Playback>(() => ({ ...unloaded, part: 0, autoPlay }));
  const { getState, setState } = store;
  let startAtMs = 0;
  let stopAtMs = Infinity;

  const nowMs = () => Math.round((getState().element?.currentTime ?? 0) * 1000);

  function playFrom(ms: number) {
    const { element } = getState();
    if (!element) {
      startAtMs = ms;
      return setState({ autoPlay: true });
    }
    element.currentTime = ms / 1000;
    // A browser that refuses leaves the button as it was, to be pressed.
    element.play().catch(() => undefined);
  }

  function playPart(part: number, fromMs = 0) {
    if (part !== getState().part) setState({ ...unloaded, part });
    playFrom(fromMs);
  }

  return {
    store,
    recordings,
    playPart,
    /** From the start of the first part. Null before anything has been heard. */
    heardUntilMs: () => startOfPart(recordings, getState().part) + nowMs() || null,
    skip: (ms: number) => playFrom(Math.max(nowMs() + ms, 0)),

    toggle: () => {
      const { element } = getState();
      if (element?.paused === false) element.pause();
      else playFrom(element?.ended ? 0 : nowMs());
    },

    playMoment: (atMs: number) => {
      const part = partAt(recordings, atMs);
      const recording = recordings[part];
      if (!recording) return;
      const { fromMs, untilMs } = momentAround(atMs - startOfPart(recordings, part), recording);
      stopAtMs = untilMs;
      playPart(part, fromMs);
    },

    events: {
      onPlay({ currentTarget }: MediaEvent) {
        pauseOthers(currentTarget);
        setState({ isPlaying: true });
      },
      onLoadedMetadata({ currentTarget }: MediaEvent) {
        if (startAtMs > 0) currentTarget.currentTime = startAtMs / 1000;
      },
      onEnded() {
        const next = getState().part + 1;
        if (recordings[next]) playPart(next);
      },
      onPause() {
        stopAtMs = Infinity;
        setState({ isPlaying: false });
      },
      onTimeUpdate({ currentTarget }: MediaEvent) {
        setState({ positionMs: nowMs() });
        if (nowMs() >= stopAtMs) currentTarget.pause();
      },
    },
  };
}

export type Listening = ReturnType<typeof createListening>;
