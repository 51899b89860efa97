import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';

/** Each is a status and a body, as Expo documents them. With none left, it never answers. */
let answers = [];
let requests = [];

const server = createServer(async (request, response) => {
  const isZipped = request.headers['content-encoding'] === 'gzip';
  const body = await json(isZipped ? request.pipe(createGunzip()) : request);
  requests.push({ path: request.url, authorization: request.headers.authorization, body });
  const [status, answer] = answers.shift() ?? [];
  if (status) response.writeHead(status).end(JSON.stringify(answer));
}).listen(0, '127.0.0.1');
await once(server, 'listening');

// The SDK reads this as it loads, so nothing may import it any earlier.
vi.stubEnv('EXPO_BASE_URL', `http://127.0.0.1:${server.address().port}`);
const { expoPush } = await import('./index');

beforeEach(() => void (requests = []));
afterAll(() => server.close().closeAllConnections());

const push = (token = 'ExponentPushToken[phone]') => ({
  token,
  title: 'Saturday',
  body: 'You have new homework.',
  data: { kind: 'homework' },
  ttlSeconds: 600,
});
const ok = (id) => ({ status: 'ok', id });
const failed = (error) => ({ status: 'error', message: 'No.', details: { error } });
const errors = (code) => ({ errors: [{ code, message: code }] });

test('a message goes with its time to live and the access token', async () => {
  answers = [[200, { data: [ok('r1')] }]];
  const { token, ttlSeconds, ...content } = push();

  const tickets = await expoPush({ accessToken: 'key' }).send([push()]);
  expect(tickets).toEqual([{ status: 'accepted', receiptId: 'r1' }]);
  expect(requests).toMatchObject([
    {
      path: '/--/api/v2/push/send',
      authorization: 'Bearer key',
      body: [{ ...content, to: token, ttl: ttlSeconds }],
    },
  ]);
});

test('errors inside a 200 are told apart, each at the place of its message', async () => {
  const reasons = ['DeviceNotRegistered', 'MessageRateExceeded', 'InvalidCredentials'];
  answers = [[200, { data: [ok('r1'), ...reasons.map(failed)] }]];

  expect(await expoPush().send([push('malformed'), push(), push(), push(), push()])).toEqual([
    { status: 'invalidToken' },
    { status: 'accepted', receiptId: 'r1' },
    { status: 'invalidToken' },
    { status: 'busy' },
    { status: 'refused', reason: 'InvalidCredentials' },
  ]);
});

test('a hundred messages go in one request', async () => {
  const messages = Array.from({ length: 100 }, () => push());
  answers = [[200, { data: messages.map((_, index) => ok(`r${index}`)) }]];
  expect((await expoPush().send(messages))[99]).toEqual({ status: 'accepted', receiptId: 'r99' });
  expect(requests[0].body).toHaveLength(100);
});

test('receipts are read, and one that is not ready is left out', async () => {
  answers = [[200, { data: { r1: { status: 'ok' }, r2: failed('DeviceNotRegistered') } }]];
  expect(await expoPush().receipts(['r1', 'r2', 'r3'])).toEqual({
    r1: { status: 'delivered' },
    r2: { status: 'invalidToken' },
  });
  expect(requests[0].body).toEqual({ ids: ['r1', 'r2', 'r3'] });
});

test('a 429 is waited out', async () => {
  answers = [
    [429, errors('TOO_MANY_REQUESTS')],
    [200, { data: [ok('r1')] }],
  ];
  expect(await expoPush().send([push()])).toEqual([{ status: 'accepted', receiptId: 'r1' }]);
});

test.each([
  [503, 'Service Unavailable', /503/],
  [200, errors('INTERNAL_SERVER_ERROR'), /INTERNAL_SERVER_ERROR/],
])('a %i that takes nothing rejects, so that its job tries again', async (status, body, error) => {
  answers = [[status, body]];
  await expect(expoPush().send([push()])).rejects.toThrow(error);
});

test('a server that never answers is given up on', async () => {
  answers = [];
  await expect(expoPush({ timeoutMs: 50 }).send([push()])).rejects.toMatchObject({
    cause: { code: 'UND_ERR_HEADERS_TIMEOUT' },
  });
});
