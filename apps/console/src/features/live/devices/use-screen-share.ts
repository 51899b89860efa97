import { useEffect, useState } from 'react';
import { notifyError } from '../../../ui';

export function useScreenShare() {
  const [stream, setStream] = useState<MediaStream | null>(null);

  useEffect(() => {
    const tracks = stream?.getTracks() ?? [];
    // The browser has a "Stop sharing" button of its own.
    tracks.forEach((track) => track.addEventListener('ended', () => setStream(null)));
    return () => tracks.forEach((track) => track.stop());
  }, [stream]);

  async function start() {
    try {
      setStream(
        await navigator.mediaDevices.getDisplayMedia({
          video: { frameRate: 10, height: { max: 1080 } },
        }),
      );
    } catch (error) {
      const wasDeclined = error instanceof DOMException && error.name === 'NotAllowedError';
      if (!wasDeclined) notifyError(error);
    }
  }

  return { stream, toggle: () => (stream ? setStream(null) : void start()) };
}
