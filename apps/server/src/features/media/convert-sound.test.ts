import { diskFiles } from '@icc/disk-files';
import { inspect } from '@icc/media';
import { BufferSource } from 'mediabunny';
import { afterEach, expect, test } from 'vitest';
import { download, fixture, strayFiles, upload } from '../../../test/media';
import { startWorld } from '../../../test/world';
import { convertSound } from './convert-sound';

/** What happens before each of the next writes to the store. */
const beforeWrites = [];
const files = {
  read: (...args) => disk.read(...args),
  delete: (key) => disk.delete(key),
  async put(...args) {
    await beforeWrites.shift()?.();
    return disk.put(...args);
  },
};
const world = await startWorld({ files });
const disk = diskFiles(world.filesDir);
const teacher = await world.newTeacher();

afterEach(() => void beforeWrites.splice(0));

const linkTo = async (id) => (await teacher.api.media.mediaLinks({ ids: [id] })).links[0];

test.each([
  ['tones-no-duration.webm', 3_000],
  ['tones-opus.ogg', 3_000],
  ['tones-opus-stereo.mp4', 3_000],
  ['tones-late-with-gap.webm', 3_000],
  ['tones-index-last.m4a', 3_000],
  ['tones-adts.aac', 3_000],
  ['microphone.wav', 3_000],
  ['tones-8khz-mulaw.wav', 500],
  ['tones-96khz-24bit-stereo.wav', 100],
])('%s is served whole, as AAC with its index first', async (name, durationMs) => {
  const ref = await upload(teacher, 'lessonAudio', name);
  const { headers, body } = await download(teacher, ref.mediaId);
  const served = await inspect(new BufferSource(body));

  expect(headers['content-type']).toBe('audio/mp4');
  expect(served).toMatchObject({
    mimeType: 'video/mp4',
    audio: { codec: 'mp4a.40.2', channels: 1 },
  });
  expect(served.audio.sampleRate).toBeLessThanOrEqual(48_000);
  expect(body.indexOf('moov')).toBeLessThan(body.indexOf('mdat'));
  expect(Math.abs(ref.durationMs - durationMs)).toBeLessThan(100);
  expect(Math.abs(served.durationMs - durationMs)).toBeLessThan(100);
});

test("a phone's take that was cut off in the middle of a frame is served as far as it goes", async () => {
  const take = fixture('tones-adts.aac');
  const { mediaId } = await upload(teacher, 'lessonAudio', take.subarray(0, take.length / 2));
  const served = await inspect(new BufferSource((await download(teacher, mediaId)).body));

  expect(served.mimeType).toBe('video/mp4');
  expect(Math.abs(served.durationMs - 1_500)).toBeLessThan(150);
});

test('an MP3 is served as it came', async () => {
  const { mediaId } = await upload(teacher, 'lessonAudio', 'tones.mp3');

  expect((await download(teacher, mediaId)).body).toEqual(fixture('tones.mp3'));
  expect(await linkTo(mediaId)).toMatchObject({
    extension: 'mp3',
    bytes: fixture('tones.mp3').length,
  });
});

test('a fetch during the conversion waits for the playable file', async () => {
  let finish;
  const held = new Promise((resolve) => (finish = resolve));
  beforeWrites.push(undefined, () => held);
  const { mediaId } = await upload(teacher, 'lessonAudio', 'tones-opus-stereo.mp4');

  const fetching = download(teacher, mediaId);
  const during = await linkTo(mediaId);
  finish();

  expect(during.extension).toBeNull();
  expect((await fetching).headers['content-type']).toBe('audio/mp4');
  expect((await linkTo(mediaId)).extension).toBe('m4a');
});

test('a failed conversion leaves the original to be played but not kept, until a retry', async () => {
  const fail = () => Promise.reject(new Error('The disk is full.'));
  beforeWrites.push(undefined, ...Array(10).fill(fail));
  const { mediaId } = await upload(teacher, 'lessonAudio', 'tones-no-duration.webm');

  const original = await download(teacher, mediaId);
  expect(original.body).toEqual(fixture('tones-no-duration.webm'));
  expect(original.headers['cache-control']).toBe('no-store');
  expect((await linkTo(mediaId)).extension).toBeNull();

  beforeWrites.splice(0);
  await convertSound.perform(world.services, mediaId);
  expect((await linkTo(mediaId)).extension).toBe('m4a');
});

test('the original is deleted once it is converted', async () => {
  await download(teacher, (await upload(teacher, 'lessonAudio', 'microphone.wav')).mediaId);
  await expect.poll(() => strayFiles(world), { timeout: 20_000 }).toEqual([]);
});

test('a conversion in flight brings back nothing that was deleted', async () => {
  const id = crypto.randomUUID();
  const deleted = new Promise((resolve) => {
    const remove = () => world.db.deleteFrom('media').where('id', '=', id).execute().then(resolve);
    beforeWrites.push(undefined, remove);
  });
  await upload(teacher, 'lessonAudio', 'microphone.wav', { id });
  await deleted;

  await expect.poll(() => strayFiles(world), { timeout: 20_000 }).toEqual([]);
  expect((await download(teacher, id)).status).toBe(404);
});
