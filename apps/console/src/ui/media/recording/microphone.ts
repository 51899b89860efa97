import { askBeforeLeaving } from '../ask-before-leaving';

export type DeviceFault = 'insecure' | 'refused' | 'missing' | 'busy';
export type MicrophoneFault = DeviceFault | 'silent';

/** Browsers take a held vowel for noise, and fade it. */
const UNTOUCHED = { noiseSuppression: false, autoGainControl: false, echoCancellation: false };

/** The meter spans 60 dB below full scale. */
const METER_DECIBELS = 60;

export function faultOf(error: unknown): DeviceFault {
  if (!isSecureContext) return 'insecure';
  const name = error instanceof DOMException ? error.name : '';
  if (name === 'NotFoundError') return 'missing';
  return name === 'NotReadableError' || name === 'AbortError' ? 'busy' : 'refused';
}

export function meterOf(stream: MediaStream) {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 4096 });
  const samples = new Float32Array(analyser.fftSize);
  context.createMediaStreamSource(stream).connect(analyser);

  return {
    /** From 0 to 1. */
    level: () => {
      analyser.getFloatTimeDomainData(samples);
      const peak = samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
      return Math.min(1, Math.max(0, 1 + (20 * Math.log10(peak)) / METER_DECIBELS));
    },
    close: () => void context.close(),
  };
}

export async function openMicrophone() {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { ...UNTOUCHED, channelCount: 1 },
  });
  const meter = meterOf(stream);
  const inUse = new AbortController();
  askBeforeLeaving(inUse.signal);

  return {
    stream,
    level: meter.level,
    close() {
      inUse.abort();
      stream.getTracks().forEach((track) => track.stop());
      meter.close();
    },
  };
}

export type Microphone = Awaited<ReturnType<typeof openMicrophone>>;
