import { momentAround, partAt, startOfPart, type AudioRef } from '@icc/domain';
import { useRef, useState, type SyntheticEvent } from 'react';
import { create } from 'zustand';
import { pauseOthers } from '../../../ui/media/playback/pause-others';

const SPEEDS = [1, 1.25, 1.5, 2, 0.75];

/** They carry over from one student to the next. */
const useHabits = create(() => ({ speed: 1, isLooping: false }));

type MediaEvent = SyntheticEvent<HTMLAudioElement>;

/** Drives the audio element of a student's recording, or of each of several in turn. */
export function useListening(recordings: AudioRef[], playsAtOnce: boolean) {
  const [element, attach] = useState<HTMLAudioElement | null>(null);
  const [isPlaying, setPlaying] = useState(false);
  const [autoPlay, setAutoPlay] = useState(playsAtOnce);
  const [part, setPart] = useState(0);
  const startAtMs = useRef(0);
  const stopAtMs = useRef(Infinity);
  const { speed, isLooping } = useHabits();

  function playFrom(audio: HTMLAudioElement, ms: number) {
    audio.currentTime = ms / 1000;
    // A browser that refuses leaves the button as it was, to be pressed.
    audio.play().catch(() => undefined);
  }

  const nowMs = () => Math.round((element?.currentTime ?? 0) * 1000);

  const startMs = startOfPart(recordings, part);

  function playPart(chosen: number, fromMs = 0) {
    if (chosen === part && element) return playFrom(element, fromMs);
    startAtMs.current = fromMs;
    attach(null);
    setPart(chosen);
    setAutoPlay(true);
  }

  return {
    part,
    playPart,
    recording: recordings[part] ?? null,
    nextRecording: recordings[part + 1] ?? null,
    /** Where this part begins, counting from the start of the first. */
    startMs,
    element,
    attach,
    isPlaying,
    speed,
    isLooping,
    /** Null before anything has been heard. */
    heardUntilMs: () => startMs + nowMs() || null,
    nextSpeed: () => useHabits.setState({ speed: SPEEDS[SPEEDS.indexOf(speed) + 1] ?? 1 }),
    toggleLoop: () => useHabits.setState({ isLooping: !isLooping }),
    skip: (ms: number) => element && playFrom(element, Math.max(nowMs() + ms, 0)),

    toggle: () => {
      if (!element) setAutoPlay(true);
      else if (element.paused) playFrom(element, element.ended ? 0 : nowMs());
      else element.pause();
    },

    playMoment: (atMs: number) => {
      const chosen = partAt(recordings, atMs);
      const recording = recordings[chosen];
      if (!recording) return;
      const { fromMs, untilMs } = momentAround(atMs - startOfPart(recordings, chosen), recording);
      stopAtMs.current = untilMs;
      playPart(chosen, fromMs);
    },

    elementProps: {
      autoPlay,
      loop: isLooping,
      onPlay({ currentTarget }: MediaEvent) {
        pauseOthers(currentTarget);
        setPlaying(true);
      },
      onLoadedMetadata({ currentTarget }: MediaEvent) {
        if (startAtMs.current > 0) currentTarget.currentTime = startAtMs.current / 1000;
      },
      onEnded() {
        if (recordings[part + 1]) playPart(part + 1);
      },
      onPause() {
        stopAtMs.current = Infinity;
        setPlaying(false);
      },
      onTimeUpdate({ currentTarget }: MediaEvent) {
        if (nowMs() >= stopAtMs.current) currentTarget.pause();
      },
    },
  };
}

export type Listening = ReturnType<typeof useListening>;
