import { ADTS, FLAC, Input, MATROSKA, MP3, MP4, MPEG_TS, OGG, QTFF, WAVE, WEBM } from 'mediabunny';
import type { Source } from 'mediabunny';

// Every format but playlists, which name other files to fetch.
const formats = [MP4, QTFF, WEBM, MATROSKA, WAVE, OGG, FLAC, MP3, ADTS, MPEG_TS];

export async function withInput<T>(source: Source, read: (input: Input) => Promise<T>) {
  const input = new Input({ source, formats });
  try {
    return await read(input);
  } finally {
    input.dispose();
  }
}
