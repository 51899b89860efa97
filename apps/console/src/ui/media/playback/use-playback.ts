import { useRef, useState, type SyntheticEvent } from 'react';
import { useMediaLinks } from '../use-media-links';
import { pauseOthers } from './pause-others';

export type PlaybackStatus = 'paused' | 'loading' | 'playing' | 'failed';

/**
 * Drives an audio or video element. A new address restarts an element, so it keeps its link until
 * that fails, then goes on from the same moment with the newest.
 */
export function usePlayback<Element extends HTMLMediaElement>(mediaId: string, localUrl?: string) {
  const ref = useRef<Element>(null);
  const newest = useMediaLinks(localUrl ? [] : [mediaId])[mediaId] ?? localUrl;
  const [held, setHeld] = useState({ mediaId, link: newest, from: 0, autoPlay: false });
  const [status, setStatus] = useState<PlaybackStatus>('paused');

  if (held.mediaId !== mediaId || (newest && !held.link)) {
    setHeld({ mediaId, link: newest, from: 0, autoPlay: false });
    setStatus('paused');
  }

  function toggle() {
    const element = ref.current;
    if (!element || !held.link) return setStatus('failed');
    if (status === 'playing' || status === 'loading') return element.pause();
    if (element.error) element.load();
    // A failure also arrives as the element's error event.
    element.play().catch(() => undefined);
  }

  function onError({ currentTarget }: SyntheticEvent<Element>) {
    if (newest === held.link) return setStatus('failed');
    const autoPlay = status !== 'paused';
    setHeld({ mediaId, link: newest, from: currentTarget.currentTime, autoPlay });
  }

  const elementProps = {
    ref,
    src: held.link && `${held.link}#t=${held.from}`,
    autoPlay: held.autoPlay,
    onError,
    onPlay: ({ currentTarget }: SyntheticEvent<Element>) => pauseOthers(currentTarget),
    onWaiting: () => setStatus('loading'),
    onPlaying: () => setStatus('playing'),
    onPause: ({ currentTarget }: SyntheticEvent<Element>) => {
      if (!currentTarget.error) setStatus('paused');
    },
  };

  function seek(ms: number) {
    if (ref.current) ref.current.currentTime = ms / 1000;
  }

  return { status, toggle, seek, elementProps };
}
