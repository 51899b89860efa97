import { useComputedColorScheme } from '@mantine/core';
import { useDeferredValue, useEffect, useRef } from 'react';
import WaveSurfer from 'wavesurfer.js';

/** It only draws and seeks. The element plays, so listening never waits for this code. */
export function Waveform({ media }: { media: HTMLAudioElement }) {
  const ref = useRef<HTMLDivElement>(null);
  const scheme = useComputedColorScheme();
  // Drawing takes several frames, so the rest of the answer is shown first.
  const isDue = useDeferredValue(true, false);

  useEffect(() => {
    if (!ref.current || !isDue) return;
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
  }, [media, scheme, isDue]);

  return <div ref={ref} />;
}
