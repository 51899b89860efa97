import { releaseCapture } from './device';

/** Noise suppression and automatic gain clip a reciter's held vowels. */
const VOICE = { echoCancellation: true, noiseSuppression: false, autoGainControl: false };

interface Opening {
  stream?: MediaStream;
  isRefused?: boolean;
}

export function createMicrophone(onChange: () => void) {
  let current: Opening | null = null;

  async function open(opening: Opening) {
    try {
      opening.stream = await navigator.mediaDevices.getUserMedia({ audio: VOICE });
      // The turn may have ended while the device was asking for permission.
      if (opening !== current) releaseCapture(opening.stream);
    } catch {
      opening.isRefused = true;
    }
    onChange();
  }

  return {
    stream: () => current?.stream ?? null,
    isRefused: () => Boolean(current?.isRefused),
    setOpen(isOpen: boolean) {
      if (isOpen === (current !== null)) return;
      if (current?.stream) releaseCapture(current.stream);
      current = isOpen ? {} : null;
      if (current) void open(current);
    },
  };
}
