import { Platform } from 'react-native';
import { disk } from './expo-file-system';
import { SharedObject } from './shared-object';

// It follows expo-audio's Swift and Kotlin in the places where a phone differs from a browser.

const isIos = Platform.OS === 'ios';

const atRest = () => ({
  permission: 'undetermined',
  /** What the user says to the permission prompt. */
  prompt: async () => 'granted',
  isBusy: false,
  canFinish: true,
  decibels: -20,
  mode: {},
  players: [] as AudioPlayer[],
  recorders: [] as AudioRecorder[],
});

export const audio = atRest();
beforeEach(() => void Object.assign(audio, atRest()));

export const IOSOutputFormat = { MPEG4AAC: 'aac ' };
export const AudioQuality = { HIGH: 0x60 };

export const getRecordingPermissionsAsync = async () => ({
  granted: audio.permission === 'granted',
});

export async function requestRecordingPermissionsAsync() {
  if (audio.permission === 'undetermined') audio.permission = await audio.prompt();
  return getRecordingPermissionsAsync();
}

export async function setAudioModeAsync(mode) {
  if (isIos && mode.allowsRecording && !mode.playsInSilentMode) throw new Error('Impossible mode.');
  audio.mode = mode;
  if (isIos && !mode.allowsRecording) audio.recorders.forEach((recorder) => recorder.interrupt());
}

class AudioRecorder extends SharedObject {
  state = 'idle';
  uri = '';
  recordedMs = 0;
  resumedAt = 0;
  options;

  constructor(options) {
    super();
    this.options = options;
    audio.recorders.push(this);
  }
  get isRecording() {
    return this.state === 'recording';
  }
  async prepareToRecordAsync() {
    if (audio.permission !== 'granted' || audio.isBusy) throw new Error('Failed to prepare.');
    const { directory = 'cache', extension } = this.options;
    this.uri = `file:///${directory}/${isIos ? 'ExpoAudio' : 'Audio'}/recording-${audio.recorders.length}${extension}`;
    this.state = 'prepared';
    disk.set(this.uri, 0);
  }
  record() {
    this.assertHeld();
    if (isIos && !audio.mode.allowsRecording) throw new Error('Recording is not allowed.');
    this.state = 'recording';
    this.resumedAt = Date.now();
  }
  getStatus() {
    this.assertHeld();
    const durationMillis = this.recordedMs + (this.isRecording ? Date.now() - this.resumedAt : 0);
    const isStreamed = isIos ? this.uri.endsWith('.aac') : this.options.outputFormat === 'aac_adts';
    if (isStreamed && this.isRecording) this.write(durationMillis);
    return { durationMillis, ...(this.options.isMeteringEnabled && { metering: audio.decibels }) };
  }
  write(durationMillis) {
    disk.set(this.uri, (durationMillis * this.options.bitRate) / 8000);
  }
  async stop() {
    this.write(this.getStatus().durationMillis);
    this.state = 'stopped';
    this.recordedMs = 0;
    if (isIos && !audio.canFinish) throw new Error('Failed to stop.');
    return isIos ? undefined : { url: audio.canFinish ? this.uri : undefined };
  }
  interrupt() {
    if (!this.isRecording || this.isReleased) return;
    this.recordedMs = this.getStatus().durationMillis;
    this.state = 'paused';
  }
  resumeUnasked() {
    const isDue = this.state === 'paused' || (isIos && this.state === 'prepared');
    if (isDue && !this.isReleased) this.record();
  }
}

class AudioPlayer extends SharedObject {
  status = { isLoaded: false, isBuffering: false, playing: false, currentTime: 0, duration: 0 };
  rate = 1;
  wasInterrupted = false;
  uri;
  options;

  constructor({ uri }, options) {
    super();
    Object.assign(this, { uri, options });
    audio.players.push(this);
  }
  report(change, once = {}) {
    Object.assign(this.status, change);
    this.emit('playbackStatusUpdate', { ...this.status, error: null, ...once });
  }
  load(duration = 60) {
    const isUnknownType = isIos && this.uri.startsWith('file:') && !/\.\w+$/.test(this.uri);
    if (isUnknownType) this.fail();
    else this.report({ isLoaded: true, duration });
  }
  fail() {
    this.report({ playing: false }, { error: 'Source error' });
  }
  finish() {
    this.report({ playing: false, currentTime: this.status.duration });
    this.report({}, { didJustFinish: true });
  }
  play() {
    this.assertHeld();
    if (isIos && !audio.mode.playsInSilentMode) throw new Error('The silent switch mutes this.');
    this.report({ playing: true });
  }
  pause() {
    this.assertHeld();
    this.report({ playing: false });
    if (isIos && !this.options.keepAudioSessionActive) {
      setTimeout(() => audio.recorders.forEach((recorder) => recorder.interrupt()), 100);
    }
  }
  async seekTo(seconds) {
    this.assertHeld();
    if (isIos && !this.status.isLoaded) throw new Error('The item is not ready to seek.');
    this.report({ currentTime: seconds });
  }
  setPlaybackRate(rate) {
    this.rate = rate;
  }
  remove() {
    this.assertHeld();
  }
  interrupt() {
    this.wasInterrupted = this.status.playing;
    this.report({ playing: false });
  }
  resumeUnasked() {
    if (this.wasInterrupted && !this.isReleased) this.play();
  }
}

export const AudioModule = { AudioRecorder };
export const createAudioPlayer = (source, options = {}) => new AudioPlayer(source, options);
