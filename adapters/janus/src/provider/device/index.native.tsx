import { StyleSheet } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { MediaStream as NativeStream, registerGlobals, RTCView } from 'react-native-webrtc';
import type { Speaker, StreamViewProps } from './types';

// Gives a phone WebRTC under the names that a browser has, for the rest of the provider.
registerGlobals();

/** A call plays through the earpiece, but a video call through the loudspeaker or a headset. */
export function holdLoudspeaker() {
  InCallManager.start({ media: 'video' });
  return () => InCallManager.stop();
}

/** Stopping a track only silences it here. */
export function releaseCapture(stream: MediaStream) {
  if (stream instanceof NativeStream) stream.release();
}

/** A phone plays each track that it receives, unasked. */
export const createSpeaker = (): Speaker => ({
  play() {},
  isBlocked: () => false,
  retry() {},
  stop() {},
});

export function StreamView({ stream, fit }: StreamViewProps) {
  if (!(stream instanceof NativeStream)) return null;
  return (
    <RTCView
      streamURL={stream.toURL()}
      objectFit={fit}
      // Android stacks video by this alone, and only an inset is cropped.
      zOrder={fit === 'cover' ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
