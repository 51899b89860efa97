import type { FeedViewProps } from '@icc/ports';

export interface StreamViewProps {
  stream: MediaStream;
  fit: FeedViewProps['fit'];
}

export interface Speaker {
  play: (track: MediaStreamTrack) => void;
  /** A browser may hold sound back until its page is tapped. */
  isBlocked: () => boolean;
  retry: () => void;
  stop: () => void;
}
