import { BITS_PER_SECOND, type Recording, type StartRecording } from './recording';

// A browser's voice processing clips held vowels, and expo-audio has no way to turn it off.
const UNPROCESSED: MediaTrackConstraints = {
  channelCount: 1,
  noiseSuppression: false,
  autoGainControl: false,
  echoCancellation: false,
};
/** Longer than the time between two readings, so that no sound falls between them. */
const METER_SAMPLES = 8192;
const SLICE_MS = 250;

function meter(stream: MediaStream) {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: METER_SAMPLES });
  const samples = new Float32Array(METER_SAMPLES);
  context.createMediaStreamSource(stream).connect(analyser);

  return {
    decibels() {
      if (context.state !== 'running') return null;
      analyser.getFloatTimeDomainData(samples);
      return 20 * Math.log10(samples.reduce((peak, next) => Math.max(peak, Math.abs(next)), 0));
    },
    close: () => void context.close(),
  };
}

const release = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

function record(stream: MediaStream): Recording {
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: BITS_PER_SECOND });
  const slices: Blob[] = [];
  const stopped = new Promise((resolve) => recorder.addEventListener('stop', resolve));
  recorder.addEventListener('dataavailable', ({ data }) => slices.push(data));
  recorder.start(SLICE_MS);
  const startedAt = performance.now();
  const level = meter(stream);

  function soFar() {
    const blob = new Blob(slices, { type: slices.find(({ size }) => size > 0)?.type });
    if (blob.size === 0) return null;
    const address = URL.createObjectURL(blob);
    const extension = /ogg|webm/.exec(blob.type)?.[0] ?? 'm4a';
    return { address, extension, discard: () => URL.revokeObjectURL(address) };
  }

  return {
    soFar: () => Promise.resolve(soFar()),
    read: () => ({
      durationMs: performance.now() - startedAt,
      decibels: level.decibels(),
      // A phone's browser mutes the track during a call.
      isLive: recorder.state === 'recording' && !stream.getTracks().some(({ muted }) => muted),
    }),
    async stop() {
      recorder.stop();
      await stopped;
      release(stream);
      level.close();
      return soFar();
    },
  };
}

export const startRecording: StartRecording = async () => {
  let stream: MediaStream | undefined;
  try {
    stream = await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED });
    return record(stream);
  } catch (error) {
    if (stream) release(stream);
    if (error instanceof DOMException && error.name === 'NotAllowedError') return 'refused';
    throw error;
  }
};

/** A browser records into memory, and leaves nothing behind. */
export const clearUnfinishedRecordings = (): void => undefined;
