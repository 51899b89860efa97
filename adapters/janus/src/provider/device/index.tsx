import { useEffect, useRef } from 'react';
import type { Speaker, StreamViewProps } from './types';

// For browsers. Metro gives phones the `.native` file beside this one.

export const holdLoudspeaker = () => () => {};

export const releaseCapture = (stream: MediaStream) =>
  stream.getTracks().forEach((track) => track.stop());

export function createSpeaker(onChange: () => void): Speaker {
  const audio = new Audio();
  let isBlocked = false;

  async function start() {
    isBlocked = await audio.play().then(
      () => false,
      ({ name }: DOMException) => name === 'NotAllowedError',
    );
    onChange();
  }

  return {
    play(track) {
      audio.srcObject = new MediaStream([track]);
      void start();
    },
    isBlocked: () => isBlocked,
    retry: () => void (isBlocked && start()),
    stop: () => void (audio.srcObject = null),
  };
}

export function StreamView({ stream, fit }: StreamViewProps) {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current) video.current.srcObject = new MediaStream(stream.getVideoTracks());
  }, [stream]);

  const style = { display: 'block', width: '100%', height: '100%', objectFit: fit };
  return <video ref={video} autoPlay muted playsInline style={style} />;
}
