import { useEffect, useState } from 'react';
import { faultOf, type DeviceFault } from '../../../ui/media';

const CONSTRAINTS = {
  // Browsers take a held vowel for noise. Echo is still cancelled, as students' voices play aloud.
  audio: { echoCancellation: true, noiseSuppression: false, autoGainControl: false },
  video: { width: 1280, height: 720, frameRate: 24 },
} satisfies Record<string, MediaTrackConstraints>;

type Kind = keyof typeof CONSTRAINTS;

interface Opened {
  track?: MediaStreamTrack;
  fault?: DeviceFault;
  choices?: MediaDeviceInfo[];
}

async function open(kind: Kind, deviceId: string | undefined): Promise<Opened> {
  if (!isSecureContext) return { fault: 'insecure' };
  const opened = await navigator.mediaDevices
    .getUserMedia({ [kind]: { ...CONSTRAINTS[kind], deviceId: deviceId && { exact: deviceId } } })
    .then(
      (stream) => ({ track: stream.getTracks()[0] }),
      (error: unknown) => ({ fault: faultOf(error) }),
    );
  // Devices have names only once one has been allowed.
  const devices = await navigator.mediaDevices.enumerateDevices();
  return {
    ...opened,
    choices: devices.filter((each) => each.kind === `${kind}input` && each.label),
  };
}

/** Holds a camera or a microphone open while `isOn`. */
export function useCapture(kind: Kind, isOn: boolean) {
  const [request, setRequest] = useState<{ deviceId?: string }>({});
  const [opened, setOpened] = useState<Opened>({});

  useEffect(() => {
    if (!isOn) return;
    let isWanted = true;
    const opening = open(kind, request.deviceId);
    void opening.then((result) => {
      // A headset that is pulled out gives way to the computer's own microphone.
      result.track?.addEventListener('ended', () => setRequest({}));
      if (isWanted) setOpened(result);
    });
    return () => {
      isWanted = false;
      void opening.then(({ track }) => track?.stop());
      setOpened(({ choices }) => ({ choices }));
    };
  }, [kind, isOn, request]);

  return { ...opened, choose: (deviceId?: string) => setRequest({ deviceId }) };
}
