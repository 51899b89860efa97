import { setAudioModeAsync } from 'expo-audio';

let calls = 0;

/**
 * Until the returned function is called, sounds play in the mode that a live class has set. Ours
 * would take the microphone from it on iOS, and its echo cancelling on Android.
 */
export function leaveModeToCall(): () => void {
  calls += 1;
  return () => void (calls -= 1);
}

/** iOS resets whatever is left out, and refuses to record unless it may play in silent mode. */
export async function setAudioMode(use: 'playback' | 'recording') {
  if (calls > 0 && use === 'playback') return;
  await setAudioModeAsync({
    allowsRecording: use === 'recording',
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    shouldRouteThroughEarpiece: false,
    shouldPlayInBackground: false,
    allowsBackgroundRecording: false,
  });
}
