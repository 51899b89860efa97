import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { BufferSource, EncodedPacketSink } from 'mediabunny';
import { expect, test } from 'vitest';
import { indexAdts } from './index-adts';
import { inspect } from './inspect';
import { withInput } from './open';

const TAKE = readFileSync(new URL('../../../test/fixtures/tones-adts.aac', import.meta.url));

const packetsOf = (file) =>
  withInput(new BufferSource(file), async (input) => {
    const sink = new EncodedPacketSink(await input.getPrimaryAudioTrack());
    const packets = [];
    for await (const { data } of sink.packets()) packets.push(Buffer.from(data).toString('hex'));
    return packets;
  });

test('an indexed take is an MP4 of the same sound and length', async () => {
  const [before, after] = await Promise.all(
    [TAKE, indexAdts(TAKE)].map((file) => inspect(new BufferSource(file))),
  );
  expect(after).toEqual({ ...before, mimeType: 'video/mp4' });
});

test('wherever a take is cut off, each whole frame is kept without its header', async () => {
  const whole = await packetsOf(TAKE);
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 200, max: TAKE.length }), async (length) => {
      const kept = whole.filter(
        (_, last) => whole.slice(0, last + 1).join('').length <= length * 2,
      );
      const packets = await packetsOf(indexAdts(TAKE.subarray(0, length)));
      expect(packets).toEqual(kept.map((frame) => frame.slice(14)));
    }),
    { seed: 1, numRuns: 25, examples: [[TAKE.length]] },
  );
});

test('a file with no whole frame gets no index', () => {
  const files = [new Uint8Array(), TAKE.subarray(0, 20), new Uint8Array(500).fill(255)];
  expect(files.map(indexAdts)).toEqual([null, null, null]);
});
