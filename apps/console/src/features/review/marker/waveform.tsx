import { useComputedColorScheme } from '@mantine/core';
import { useDeferredValue, useEffect, useRef } from 'react';
import WaveSurfer from 'wavesurfer.js';
import { useStore } from 'zustand';
import type { Listening } from './listening';
import styles from './recording-player.module.css';

/** It only draws and seeks. The element plays, so listening never waits for this code. */
export function Waveform({ listening }: { listening: Listening }) {
  const ref = useRef<HTMLDivElement>(null);
  const scheme = useComputedColorScheme();
  const element = useStore(listening.store, (playback) => playback.element);
  // Drawing takes several frames, so the rest of the answer is shown first.
  const media = useDeferredValue(element, null);

  useEffect(() => {
    if (!ref.current || !media) return;
    const tokens = getComputedStyle(ref.current);
    const surfer = WaveSurfer.create({
      container: ref.current,
      media,
      height: 64,
      barWidth: 3,
      barGap: 2,
      barRadius: 3,
      barMinHeight: 2,
      cursorWidth: 2,
      normalize: true,
      dragToSeek: true,
      waveColor: tokens.getPropertyValue('--icc-outline'),
      progressColor: tokens.getPropertyValue('--icc-primary-text'),
    });
    return () => surfer.destroy();
  }, [media, scheme]);

  const visibility = media && media === element ? undefined : 'hidden';
  return <div ref={ref} className={styles.drawing} style={{ visibility }} />;
}
