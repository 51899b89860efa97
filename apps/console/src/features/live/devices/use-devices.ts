import { useLayoutEffect, useMemo, useState } from 'react';
import { useCapture } from './use-capture';

/** The teacher's microphone and camera. Either works without the other. */
export function useDevices() {
  const [isMicrophoneOn, setMicrophoneOn] = useState(true);
  const [isCameraOn, setCameraOn] = useState(true);
  const microphone = useCapture('audio', true);
  const camera = useCapture('video', isCameraOn);

  const stream = useMemo(() => {
    const tracks = [microphone.track, camera.track].filter((track) => track !== undefined);
    return tracks.length > 0 ? new MediaStream(tracks) : null;
  }, [microphone.track, camera.track]);

  // Before any effect can send a new track, so that a muted teacher is never heard.
  useLayoutEffect(() => {
    for (const track of stream?.getAudioTracks() ?? []) track.enabled = isMicrophoneOn;
  }, [stream, isMicrophoneOn]);

  return {
    stream,
    microphone: { ...microphone, isOn: isMicrophoneOn, setOn: setMicrophoneOn },
    camera: { ...camera, isOn: isCameraOn, setOn: setCameraOn },
  };
}

export type Devices = ReturnType<typeof useDevices>;

export const DEVICE_NAMES = ['microphone', 'camera'] as const;
