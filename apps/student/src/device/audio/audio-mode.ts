import { setAudioModeAsync } from 'expo-audio';

/** iOS resets whatever is left out, and refuses to record unless it may play in silent mode. */
export const setAudioMode = (use: 'playback' | 'recording'): Promise<void> =>
  setAudioModeAsync({
    allowsRecording: use === 'recording',
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    shouldRouteThroughEarpiece: false,
    shouldPlayInBackground: false,
    allowsBackgroundRecording: false,
  });
