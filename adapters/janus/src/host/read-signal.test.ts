import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readSignal } from './read-signal';

const publish = (source, tracks) => ({
  kind: 'publish',
  line: 1,
  source,
  sdp: ['v=0', ...tracks.map((kind) => `m=${kind} 9 UDP/TLS/RTP/SAVPF 111`), ''].join('\r\n'),
});

test.each([
  ['camera', ['audio', 'video']],
  ['camera', ['video', 'audio']],
  ['camera', ['audio']],
  ['camera', ['video']],
  ['screen', ['video']],
  ['voice', ['audio']],
])('a %s may carry %j', (source, tracks) => {
  expect(readSignal(publish(source, tracks))).toEqual(publish(source, tracks));
});

test("a student's voice carries one audio track and nothing else", () => {
  const tracks = fc.array(fc.constantFrom('audio', 'video', 'VIDEO', 'application'), {
    maxLength: 4,
  });
  fc.assert(
    fc.property(tracks, (kinds) => {
      fc.pre(kinds.join() !== 'audio');
      expect(() => readSignal(publish('voice', kinds))).toThrow('may not carry');
    }),
    { seed: 1 },
  );
});

test.each([
  null,
  'close',
  { kind: 'destroy' },
  { kind: 'close' },
  { kind: 'subscribe', line: 1, feedId: 'all' },
  { kind: 'choose', line: 1, picture: 'huge' },
])('%j is refused', (message) => {
  expect(() => readSignal(message)).toThrow('not a signal');
});
