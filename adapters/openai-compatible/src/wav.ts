import type { Speech } from '@icc/ports';

const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;

/** The one format that whisper.cpp reads unaided. OpenAI goes by the name's extension. */
export function wavFile({ samples, sampleRate }: Speech): File {
  const header = Buffer.alloc(HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_BYTES - 8 + samples.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  // Plain samples, in one channel.
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.length, 40);
  return new File([Buffer.concat([header, samples])], 'note.wav', { type: 'audio/wav' });
}
