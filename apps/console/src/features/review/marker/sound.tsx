import { useEffect, useLayoutEffect, useRef } from 'react';
import { useStore } from 'zustand';
import type { Listening } from './listening';
import { useHabits } from './listening-habits';

/** The element that plays one downloaded part. */
export function Sound({
  url,
  listening: { store, events },
}: {
  url: string;
  listening: Listening;
}) {
  const ref = useRef<HTMLAudioElement>(null);
  const autoPlay = useStore(store, (playback) => playback.autoPlay);
  const { speed, isLooping } = useHabits();

  useLayoutEffect(() => {
    const element = ref.current;
    if (!element) return;
    element.src = url;
    store.setState({ element });
  }, [url, store]);

  useEffect(() => {
    if (ref.current) ref.current.defaultPlaybackRate = ref.current.playbackRate = speed;
  }, [speed]);

  return <audio ref={ref} autoPlay={autoPlay} loop={isLooping} {...events} />;
}
