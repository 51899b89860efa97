import { adtsFrames, type AdtsFrame } from './adts-frames';

const SAMPLES_PER_FRAME = 1024;
const ONE = 0x1_0000;
const FULL_VOLUME = 0x100;
const UNKNOWN_LANGUAGE = 0x55c4;

type Bytes = number[];

const text = (letters: string): Bytes => Array.from(letters, (letter) => letter.charCodeAt(0));
const shorts = (values: number[]): Bytes => values.flatMap((n) => [n >> 8, n & 255]);
const words = (values: number[]): Bytes =>
  values.flatMap((n) => [n >>> 24, (n >> 16) & 255, (n >> 8) & 255, n & 255]);
const zeros = (count: number): Bytes => new Array<number>(count).fill(0);

const opening = (type: string, size: number) => [...words([size + 8]), ...text(type)];
const sizeOf = (parts: Bytes[]) => parts.reduce((size, { length }) => size + length, 0);
const box = (type: string, ...parts: Bytes[]) => opening(type, sizeOf(parts)).concat(...parts);
const descriptor = (tag: number, ...parts: Bytes[]) => [tag, sizeOf(parts)].concat(...parts);

const FILE_TYPE = box('ftyp', text('M4A '), words([0]), text('M4A isommp42'));
const UNTURNED = words([ONE, 0, 0, 0, ONE, 0, 0, 0, 0x4000_0000]);

function describeAac({ sampleRate, channels, decoderConfig }: AdtsFrame) {
  const decoder = descriptor(4, [0x40, 0x15], zeros(11), descriptor(5, shorts([decoderConfig])));
  const stream = box('esds', words([0]), descriptor(3, [0, 1, 0], decoder, descriptor(6, [2])));
  return box('mp4a', words([0, 1, 0, 0]), shorts([channels, 16, 0, 0, sampleRate, 0]), stream);
}

/** Each frame is a chunk of its own, so the ADTS headers between them can stay where they are. */
function index(frames: AdtsFrame[], format: AdtsFrame, offset: number) {
  const duration = frames.length * SAMPLES_PER_FRAME;
  const timing = words([0, 0, 0, format.sampleRate, duration]);
  const table = box(
    'stbl',
    box('stsd', words([0, 1]), describeAac(format)),
    box('stts', words([0, 1, frames.length, SAMPLES_PER_FRAME])),
    box('stsc', words([0, 1, 1, 1, 1])),
    box('stsz', words([0, 0, frames.length]), words(frames.map(({ size }) => size))),
    box('stco', words([0, frames.length]), words(frames.map(({ start }) => offset + start))),
  );
  const inThisFile = box('dinf', box('dref', words([0, 1]), box('url ', words([1]))));
  const media = box(
    'mdia',
    box('mdhd', timing, shorts([UNKNOWN_LANGUAGE, 0])),
    box('hdlr', zeros(8), text('soun'), zeros(13)),
    box('minf', box('smhd', zeros(8)), inThisFile, table),
  );
  const volume = shorts([FULL_VOLUME, 0]);
  const track = box(
    'tkhd',
    words([3, 0, 0, 1, 0, duration]),
    zeros(12),
    volume,
    UNTURNED,
    zeros(8),
  );
  const movie = box(
    'mvhd',
    timing,
    words([ONE]),
    volume,
    zeros(8),
    UNTURNED,
    zeros(24),
    words([2]),
  );
  return box('moov', movie, box('trak', track, media));
}

/**
 * Wraps an ADTS stream as an M4A file (ISO 14496-12), or gives null if it holds no frame. This is
 * for phones, where Mediabunny, which awaits every frame, would keep a child waiting.
 */
export function indexAdts(stream: Uint8Array): Uint8Array | null {
  const frames = adtsFrames(stream);
  if (!frames[0]) return null;

  const head = [...FILE_TYPE, ...opening('mdat', stream.length)];
  const tail = index(frames, frames[0], head.length);
  const file = new Uint8Array(head.length + stream.length + tail.length);
  file.set(head);
  file.set(stream, head.length);
  file.set(tail, head.length + stream.length);
  return file;
}
