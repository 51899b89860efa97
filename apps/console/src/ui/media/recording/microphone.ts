import { askBeforeLeaving } from '../ask-before-leaving';

export type MicrophoneFault = 'insecure' | 'refused' | 'missing' | 'busy' | 'silent';

/** Browsers take a held vowel for noise, and fade it. */
const UNTOUCHED = { noiseSuppression: false, autoGainControl: false, echoCancellation: false };

/** The meter spans 60 dB below full scale. */
const METER_DECIBELS = 60;

export function faultOf(error: unknown): MicrophoneFault {
  if (!isSecureContext) return 'insecure';
  const name = error instanceof DOMException ? error.name : '';
  if (name === 'NotFoundError') return 'missing';
  return name === 'NotReadableError' || name === 'AbortError' ? 'busy' : 'refused';
}

export async function openMicrophone() {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { ...UNTOUCHED, channelCount: 1 },
  });
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 4096 });
  const samples = new Float32Array(analyser.fftSize);
  context.createMediaStreamSource(stream).connect(analyser);

  const inUse = new AbortController();
  askBeforeLeaving(inUse.signal);

  return {
    stream,
    /** From 0 to 1. */
    level() {
      analyser.getFloatTimeDomainData(samples);
      const peak = samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
      return Math.min(1, Math.max(0, 1 + (20 * Math.log10(peak)) / METER_DECIBELS));
    },
    close() {
      inUse.abort();
      stream.getTracks().forEach((track) => track.stop());
      void context.close();
    },
  };
}

export type Microphone = Awaited<ReturnType<typeof openMicrophone>>;
