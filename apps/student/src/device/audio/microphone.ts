import { isRecord } from '@icc/domain';
import {
  AudioModule,
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  type RecordingOptions,
} from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { setAudioMode } from './audio-mode';
import { BITS_PER_SECOND, type RecordedFile, type StartRecording } from './recording';

/** In ADTS, which plays wherever it is cut off. An M4A file is useless until it has been closed. */
const MONO_AAC: RecordingOptions = {
  directory: 'document',
  extension: '.aac',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: BITS_PER_SECOND,
  isMeteringEnabled: true,
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
};

/** Android doesn't reject when it can't finish a file, as on a full disk. It only names none. */
const isUnfinished = (outcome: unknown) => isRecord(outcome) && !outcome.url;

const recorded = (address: string): RecordedFile => ({
  address,
  extension: 'aac',
  discard: () => new File(address).delete(),
});

const isAllowed = async () =>
  (await getRecordingPermissionsAsync()).granted ||
  (await requestRecordingPermissionsAsync()).granted;

/**
 * Each take has a recorder of its own, made at the tap. One that was prepared earlier would start
 * by itself on iOS, and `useAudioRecorder`'s is released with its screen, which spoils the file.
 */
export const startRecording: StartRecording = async () => {
  if (!(await isAllowed())) return 'refused';

  const format = Platform.OS === 'ios' ? MONO_AAC.ios : MONO_AAC.android;
  const recorder = new AudioModule.AudioRecorder({ ...MONO_AAC, ...format });

  async function release() {
    recorder.release();
    // This fails during a call, which must not cost the take. The next sound sets the mode again.
    await Promise.allSettled([setAudioMode('playback')]);
  }

  try {
    await setAudioMode('recording');
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    await release();
    throw error;
  }

  return {
    read() {
      const { durationMillis, metering = null } = recorder.getStatus();
      return { durationMs: durationMillis, decibels: metering, isLive: recorder.isRecording };
    },
    async soFar() {
      const { uri } = recorder;
      if (!uri) return null;
      const copy = new File(`${uri}.copy`);
      await new File(uri).copy(copy, { overwrite: true });
      return copy.size > 0 ? recorded(copy.uri) : null;
    },
    async stop() {
      const { uri } = recorder;
      const hasFailed = await recorder.stop().then(isUnfinished).finally(release);
      return uri && !hasFailed ? recorded(uri) : null;
    },
  };
};

/** For the app's start. A crash leaves a take in expo-audio's folder, and its copy with its student. */
export function clearUnfinishedRecordings() {
  const folder = new Directory(Paths.document, Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio');
  if (folder.exists) folder.delete();
}
