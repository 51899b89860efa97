import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { refusalOf, uploadPath } from '@icc/api';
import { LIMITS } from '@icc/domain';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { bearer, download, fixture, strayFiles, upload } from '../../../test/media';
import { refusedWith, startWorld } from '../../../test/world';

const world = await startWorld();
const teacher = await world.newTeacher();
const VIDEO = fixture('video.mp4');

/** Begins a video's upload by hand, under a misleading name and type. */
async function begin(bytes, id = randomUUID()) {
  const sending = request(world.url + uploadPath({ id, purpose: 'lessonVideo' }, bytes), {
    method: 'PUT',
    headers: { ...(await bearer(teacher)), 'content-type': 'multipart/form-data; boundary=edge' },
  });
  sending.on('error', () => undefined);
  sending.write('--edge\r\ncontent-disposition: form-data; name="file"; filename="../a.html"\r\n');
  sending.write('content-type: text/html\r\n\r\n');
  return sending;
}

const replyTo = async (sending) => json((await once(sending, 'response'))[0]);

const finish = (sending, data) =>
  replyTo(sending.end(Buffer.concat([data, Buffer.from('\r\n--edge--\r\n')])));

test("a file's type comes from its content, not its name", async () => {
  const ref = await finish(await begin(VIDEO.length), VIDEO);
  const { headers, body } = await download(teacher, ref.mediaId);

  expect(ref).toEqual({ mediaId: ref.mediaId, width: 320, height: 180, durationMs: 5_000 });
  expect(headers['content-type']).toBe('video/mp4');
  expect(body.equals(VIDEO)).toBe(true);
});

test('a photo and a video that were shot upright are measured upright', async () => {
  const photo = await upload(teacher, 'lessonImage', 'photo.jpg');
  const video = await upload(teacher, 'lessonVideo', 'video-portrait-index-last.mp4');

  expect(photo).toEqual({ mediaId: photo.mediaId, width: 1440, height: 1920 });
  expect(video).toMatchObject({ width: 90, height: 160 });
});

test('repeats return the first result and store one file, also when they overlap', async () => {
  const id = randomUUID();
  const [first, second] = await Promise.all(
    [1, 2].map(() => upload(teacher, 'lessonVideo', VIDEO, { id })),
  );
  const later = await upload(teacher, 'lessonVideo', 'video-portrait-index-last.mp4', { id });

  expect([second, later]).toEqual([first, first]);
  expect(await strayFiles(world)).toEqual([]);
});

test("another institute's id can be neither overwritten nor read back", async () => {
  const { mediaId: id } = await upload(teacher, 'lessonVideo', VIDEO);
  const stranger = await world.newTeacher();

  expect(await refusedWith(upload(stranger, 'lessonVideo', VIDEO, { id }))).toBe('NOT_FOUND');
});

test.each([
  ['an empty file', 'lessonAudio', Buffer.alloc(0), 'EMPTY_FILE'],
  [
    'a WAV with no sound in it',
    'lessonAudio',
    fixture('microphone.wav').subarray(0, 44),
    'EMPTY_FILE',
  ],
  ['a playlist', 'lessonAudio', Buffer.from('#EXTM3U\n#EXTINF:1,\na.ts\n'), 'UNSUPPORTED_FILE'],
  ['Vorbis', 'lessonAudio', 'tones-vorbis.ogg', 'UNSUPPORTED_FILE'],
  ['a video as a sound', 'lessonAudio', VIDEO, 'UNSUPPORTED_FILE'],
  ['a sound as a video', 'lessonVideo', 'tones-index-last.m4a', 'UNSUPPORTED_FILE'],
  ['HEVC', 'lessonVideo', 'video-hevc.mp4', 'UNSUPPORTED_FILE'],
  ['H.264 in 4:4:4', 'lessonVideo', 'video-444.mp4', 'UNSUPPORTED_FILE'],
  ['VP9', 'lessonVideo', 'video-vp9.webm', 'UNSUPPORTED_FILE'],
  ['QuickTime', 'lessonVideo', 'video.mov', 'UNSUPPORTED_FILE'],
  ['a video shorter than its index says', 'lessonVideo', VIDEO.subarray(0, 20_000), 'DAMAGED_FILE'],
  [
    'an M4A cut before its index',
    'lessonAudio',
    fixture('tones-index-last.m4a').subarray(0, 5_000),
    'DAMAGED_FILE',
  ],
  ['an unknown purpose', 'constructor', VIDEO, 'INVALID_INPUT'],
])('%s is refused, and leaves nothing', async (_name, purpose, file, code) => {
  const id = randomUUID();

  expect(await refusedWith(upload(teacher, purpose, file, { id }))).toBe(code);
  expect((await download(teacher, id)).status).toBe(404);
  expect(await strayFiles(world)).toEqual([]);
});

test.each([-1, 1])(
  'a file that differs from its declared length by %i is refused',
  async (difference) => {
    const reply = await finish(await begin(VIDEO.length + difference), VIDEO);

    expect(reply.code).toBe('DAMAGED_FILE');
    expect(await strayFiles(world)).toEqual([]);
  },
);

test('an oversized file is refused with its limit before it is sent', async () => {
  const sending = await begin(LIMITS.videoBytes + 1);

  expect(await replyTo(sending)).toMatchObject({
    code: 'TOO_LARGE',
    data: { limit: LIMITS.videoBytes },
  });
  sending.destroy();
});

test('a file streams to the store, and a dropped upload leaves nothing and can be repeated', async () => {
  const id = randomUUID();
  const sending = await begin(VIDEO.length, id);
  sending.write(VIDEO.subarray(0, 20_000));
  await expect.poll(() => strayFiles(world), { timeout: 20_000 }).toHaveLength(1);

  sending.destroy();
  await expect.poll(() => strayFiles(world), { timeout: 20_000 }).toEqual([]);
  expect(await upload(teacher, 'lessonVideo', VIDEO, { id })).toMatchObject({ mediaId: id });
});

test.each(['put', 'read'])(
  'a store that fails to %s is never taken for a bad file',
  async (method) => {
    using logged = vi.spyOn(world.services.log, 'error').mockReturnValue();
    vi.spyOn(world.services.files, method).mockImplementationOnce(() => {
      throw new Error('The disk has failed.');
    });
    const error = await upload(teacher, 'lessonVideo', VIDEO).catch((failure) => failure);

    expect([error.status, refusalOf(error)]).toEqual([500, null]);
    expect(logged).toHaveBeenCalledOnce();
    expect(await strayFiles(world)).toEqual([]);
  },
);

test('a corrupted file is accepted or refused, and never breaks the server', async () => {
  const file = fc.constantFrom(
    ['lessonVideo', VIDEO],
    ['lessonAudio', fixture('tones.mp3')],
    ['logo', fixture('photo.jpg')],
  );
  const changes = fc.array(fc.tuple(fc.nat(2_500), fc.nat(255)), { minLength: 1, maxLength: 8 });

  await fc.assert(
    fc.asyncProperty(file, changes, async ([purpose, original], edits) => {
      const corrupted = Buffer.from(original);
      for (const [position, byte] of edits) corrupted[position] = byte;
      expect((await refusedWith(upload(teacher, purpose, corrupted))) ?? 'accepted').toMatch(
        /accepted|_FILE|TOO_/,
      );
    }),
    { seed: 1, numRuns: 40 },
  );
  expect(await strayFiles(world)).toEqual([]);
});
