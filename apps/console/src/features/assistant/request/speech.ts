import { MAX_SPEECH_SAMPLES, refusal, SPEECH_RATE } from '@icc/api';

const LOUDEST = 2 ** 15 - 1;

/** Each browser records in a format of its own, and only it is sure to have the decoder. */
export async function toSpeech(take: Blob): Promise<string> {
  const sound = await new OfflineAudioContext(1, 1, SPEECH_RATE)
    .decodeAudioData(await take.arrayBuffer())
    .catch(() => Promise.reject(refusal('ASSISTANT_FAILED', { reason: 'nothingHeard' })));

  const mixer = new OfflineAudioContext(1, Math.min(sound.length, MAX_SPEECH_SAMPLES), SPEECH_RATE);
  const source = new AudioBufferSourceNode(mixer, { buffer: sound });
  source.connect(mixer.destination);
  source.start();
  const levels = (await mixer.startRendering()).getChannelData(0);

  const samples = Int16Array.from(levels, (level) => Math.max(-1, Math.min(1, level)) * LOUDEST);
  return btoa(
    Array.from(new Uint8Array(samples.buffer), (byte) => String.fromCharCode(byte)).join(''),
  );
}
