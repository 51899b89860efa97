// @vitest-environment jsdom
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { LIMITS } from '@icc/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { SERVER_HEADER } from '../protocol';
import { refusal, refusalOf, UnreachableError } from './failures';
import { createUpload } from './upload';

const REF = { mediaId: 'take-1', durationMs: 3_000 };
const TAKE = { id: 'take-1', purpose: 'recording', studentId: 'amina', file: new Blob(['sound']) };

const ours = (status, body) => (response) =>
  response.writeHead(status, { [SERVER_HEADER]: '1' }).end(JSON.stringify(body));

/** A server that answers each upload in turn with one of the replies. */
async function serverReplying(...replies) {
  const received = [];
  const server = createServer(async (request, response) => {
    for (const name of ['allow-origin', 'allow-methods'])
      response.setHeader(`access-control-${name}`, '*');
    response.setHeader('access-control-allow-headers', 'authorization');
    response.setHeader('access-control-expose-headers', SERVER_HEADER);
    if (request.method === 'OPTIONS') return response.end();
    received.push({
      url: request.url,
      token: request.headers.authorization,
      body: await text(request),
    });
    replies.shift()(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const session = { accessToken: async (refused) => (refused ? 'fresh' : 'stale') };
  return { received, upload: createUpload(`http://127.0.0.1:${server.address().port}`, session) };
}

test('an upload declares its length, and is sent again with a fresh token if need be', async () => {
  const { upload, received } = await serverReplying(
    ours(401, refusal('UNAUTHORIZED')),
    ours(200, REF),
  );

  expect(await upload(TAKE)).toEqual(REF);
  expect(received[1]).toEqual({
    url: '/media/take-1?studentId=amina&purpose=recording&bytes=5',
    token: 'Bearer fresh',
    body: expect.stringContaining('\r\n\r\nsound\r\n'),
  });
});

test("a phone's file is handed to React Native by its address, with a name and type", async () => {
  const { upload } = await serverReplying(ours(200, REF));
  using append = vi.spyOn(FormData.prototype, 'append');
  await upload({ ...TAKE, file: { uri: 'file:///takes/1.m4a', size: 5 } });

  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///takes/1.m4a',
    name: 'file',
    type: 'application/octet-stream',
  });
});

test("our server's refusal arrives with its limit", async () => {
  const { upload } = await serverReplying(ours(422, refusal('TOO_LONG', { limit: 3 })));

  expect(await upload(TAKE).catch(refusalOf)).toEqual({ code: 'TOO_LONG', data: { limit: 3 } });
});

test("a captive portal's success is no acknowledgement", async () => {
  const { upload } = await serverReplying((response) => response.end(JSON.stringify(REF)));

  await expect(upload(TAKE)).rejects.toBeInstanceOf(UnreachableError);
});

test('an oversized file is refused without being sent', async () => {
  const { upload, received } = await serverReplying();
  const file = { uri: 'file:///takes/1.m4a', size: LIMITS.recordingBytes + 1 };

  expect((await upload({ ...TAKE, file }).catch(refusalOf)).code).toBe('TOO_LARGE');
  expect(received).toEqual([]);
});

test('cancelling ends an upload that has no reply yet', async () => {
  const cancel = new AbortController();
  const { upload } = await serverReplying(() => cancel.abort());

  await expect(upload({ ...TAKE, signal: cancel.signal })).rejects.toBeInstanceOf(UnreachableError);
});

test('an upload that stalls gives up', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const { upload } = await serverReplying(() => vi.advanceTimersByTime(3 * 60_000));

  await expect(upload(TAKE)).rejects.toBeInstanceOf(UnreachableError);
});
