import { PassThrough } from 'node:stream';
import { expect, test } from 'vitest';
import { bearer, download, fixture, upload } from '../../../test/media';
import { startWorld } from '../../../test/world';
import { createApp } from '../../platform/http/app';
import { serveMedia } from './routes';

const world = await startWorld();
const teacher = await world.newTeacher();
const SOUND = fixture('tones.mp3');
const { mediaId } = await upload(teacher, 'lessonAudio', SOUND);
const LAST = SOUND.length - 1;

const fetchWith = (headers) => download(teacher, mediaId, { headers });

test.each([
  ['0-1', 0, 1],
  ['1000-', 1_000, LAST],
  ['-100', LAST - 99, LAST],
  ['6000-999999', 6_000, LAST],
])('the range %s gets exactly its bytes', async (range, start, end) => {
  const { status, headers, body } = await fetchWith({ range: `bytes=${range}` });

  expect(status).toBe(206);
  expect(headers['content-range']).toBe(`bytes ${start}-${end}/${SOUND.length}`);
  expect(body).toEqual(SOUND.subarray(start, end + 1));
});

test('a range past the end is refused with the length', async () => {
  const { status, headers } = await fetchWith({ range: `bytes=${SOUND.length}-` });
  expect([status, headers['content-range']]).toEqual([416, `bytes */${SOUND.length}`]);
});

test.each([
  { range: 'nonsense' },
  { range: 'bytes=0-1,100-101' },
  { range: 'bytes=0-1', 'if-range': '"another file"' },
])('%o gets the whole file', async (headers) => {
  expect(await fetchWith(headers)).toMatchObject({ status: 200, body: SOUND });
});

test('HEAD describes the file and sends none of it', async () => {
  const { headers, body } = await download(teacher, mediaId, { method: 'HEAD' });

  expect(headers).toMatchObject({ 'content-length': `${SOUND.length}`, 'accept-ranges': 'bytes' });
  expect(body).toHaveLength(0);
});

test('a browser may reuse its copy only while its reader is still allowed', async () => {
  const { headers } = await fetchWith({});
  const again = { headers: { 'if-none-match': headers.etag } };

  expect(headers['cache-control']).toBe('private, no-cache');
  expect((await download(teacher, mediaId, again)).status).toBe(304);
  expect((await download(await world.newTeacher(), mediaId, again)).status).toBe(404);
});

test('an id that is no id is refused', async () => {
  expect((await download(teacher, '..%2Fsecret')).status).toBe(400);
});

test('a download that never ends does not keep its server from stopping', async () => {
  const stalled = new PassThrough();
  stalled.write('first bytes');
  const { app } = await createApp({ logLevel: 'error' });
  await serveMedia(app, { ...world.services, files: { read: () => stalled } });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const response = await fetch(`${url}/media/${mediaId}`, { headers: await bearer(teacher) });
  await app.close();

  await expect(response.arrayBuffer()).rejects.toThrow();
});
