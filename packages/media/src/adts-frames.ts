const SAMPLE_RATES = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8_000,
];
const HEADER_BYTES = 7;
const CHECKSUM_BYTES = 2;

/** Where the AAC lies in each whole frame of an ADTS stream, and how it was encoded. */
export function adtsFrames(stream: Uint8Array) {
  const view = new DataView(stream.buffer, stream.byteOffset, stream.length);
  const frames = [];

  for (let at = 0; at + HEADER_BYTES <= stream.length;) {
    const header = view.getUint32(at);
    const start = at + HEADER_BYTES + (header & 0x1_0000 ? 0 : CHECKSUM_BYTES);
    const end = at + ((view.getUint32(at + 2) >> 5) & 0x1fff);
    const rateIndex = (header >> 10) & 15;
    const sampleRate = SAMPLE_RATES[rateIndex];
    if (header >>> 20 !== 0xfff || !sampleRate || end <= start || end > stream.length) break;

    const [objectType, channels] = [((header >> 14) & 3) + 1, (header >> 6) & 7];
    const decoderConfig = (objectType << 11) | (rateIndex << 7) | (channels << 3);
    frames.push({ start, size: end - start, sampleRate, channels, decoderConfig });
    at = end;
  }
  return frames;
}

export type AdtsFrame = ReturnType<typeof adtsFrames>[number];
