import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { SERVER_HEADER } from '../protocol';
import { createClient, refusal, refusalOf } from '.';

const account = { id: 'a', email: 'parent@example.org', users: [] };
const tokens = (name) => ({
  accessToken: name,
  refreshToken: `after ${name}`,
  expiresInSeconds: 900,
  account,
});

const ours = (status, body) => (response) =>
  response.writeHead(status, { [SERVER_HEADER]: '1' }).end(JSON.stringify(body));
const refuse = (code) => ours(refusal(code).status, refusal(code));

/** A phone that has a stored session, and a server that answers as it is told. */
async function phoneWith(answer) {
  const server = createServer(async (request, response) =>
    (await answer(request))(response),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());

  const stored = { token: 'stored' };
  const tokenStore = {
    read: async () => stored.token,
    write: async (token) => void (stored.token = token),
  };
  const onAccount = vi.fn();
  const serverUrl = `http://127.0.0.1:${server.address().port}`;
  return {
    stored,
    tokenStore,
    onAccount,
    ...createClient({ serverUrl, app: 'student', tokenStore, onAccount }),
  };
}

const isRefresh = ({ url }) => url === '/api/auth/refresh';

test('requests that start together share one refresh', async () => {
  const refresh = vi.fn(() => ours(200, tokens('first')));
  const phone = await phoneWith((request) =>
    isRefresh(request) ? refresh() : ours(200, { account }),
  );
  await Promise.all([phone.api.accounts.me(), phone.api.accounts.me()]);

  expect(refresh).toHaveBeenCalledOnce();
  expect(phone.stored.token).toBe('after first');
});

test('a refused access token is renewed, and the request is sent again', async () => {
  const phone = await phoneWith((request) => {
    if (isRefresh(request)) return ours(200, tokens('fresh'));
    return request.headers.authorization === 'Bearer fresh'
      ? ours(200, { account })
      : refuse('UNAUTHORIZED');
  });
  await phone.session.begin(tokens('stale'));
  expect(await phone.api.accounts.me()).toEqual({ account });
});

test.each([
  [
    "a captive portal's page",
    (response) => response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Wi-Fi</h1>'),
  ],
  [
    "a captive portal's JSON",
    (response) => response.writeHead(200, { 'content-type': 'application/json' }).end('{}'),
  ],
  ["a proxy's 401", (response) => response.writeHead(401).end()],
  ['our own 500', ours(500, {})],
  ['a dropped connection', (response) => response.destroy()],
])('%s is no refusal, and signs nobody out', async (_name, respond) => {
  const phone = await phoneWith(() => respond);
  expect(await phone.api.accounts.me().catch(refusalOf)).toBeNull();
  expect(phone.stored.token).toBe('stored');
  expect(phone.onAccount).not.toHaveBeenCalled();
});

test('a locked phone, whose secure storage cannot be read, stays signed in', async () => {
  const phone = await phoneWith(() => refuse('SESSION_ENDED'));
  vi.spyOn(phone.tokenStore, 'read').mockRejectedValue(new Error('locked'));
  expect(await phone.api.accounts.me().catch(refusalOf)).toBeNull();
  expect(phone.stored.token).toBe('stored');
});

test("our server's word that the session has ended signs the device out", async () => {
  const phone = await phoneWith(() => refuse('SESSION_ENDED'));
  await expect(phone.api.accounts.me()).rejects.toMatchObject({ code: 'SESSION_ENDED' });
  expect(phone.stored.token).toBeNull();
  expect(phone.onAccount).toHaveBeenCalledWith(null, false);
});

test("a slow refresh doesn't undo a sign-out", async () => {
  const phone = await phoneWith(async (request) => {
    if (isRefresh(request)) await phone.session.end();
    return ours(200, tokens('late'));
  });
  await expect(phone.session.accessToken()).rejects.toMatchObject({ code: 'SESSION_ENDED' });
  expect(phone.stored.token).toBeNull();
});

test('a request is never sent in the name of someone who has since signed in on another tab', async () => {
  const reached = vi.fn(() => ours(200, { account }));
  const colleague = { ...tokens('theirs'), account: { ...account, id: 'b' } };
  const tab = await phoneWith((request) => (isRefresh(request) ? ours(200, colleague) : reached()));
  await tab.session.begin({ ...tokens('mine'), expiresInSeconds: 0 });

  await expect(tab.api.accounts.me()).rejects.toMatchObject({ code: 'SESSION_ENDED' });
  expect(reached).not.toHaveBeenCalled();
  expect(tab.onAccount).toHaveBeenLastCalledWith(colleague.account, false);
});
