import { expect, it } from 'vitest';
import { startWorld } from '../../../test/world';

const { url, newTeacher } = await startWorld();
const teacher = await newTeacher();

const ask = (path, encoding, body) =>
  fetch(`${url}/api${path}`, {
    method: body ? 'POST' : 'GET',
    body: JSON.stringify(body),
    headers: {
      authorization: `Bearer ${teacher.tokens.accessToken}`,
      'accept-encoding': encoding,
      'content-type': 'application/json',
    },
  });

it.each([
  ['gzip, deflate, br', 'gzip'],
  ['br;q=1, gzip;q=0.5', 'gzip'],
  ['gzip;q=0, br', null],
  ['identity', null],
])('a large read for a client that accepts "%s" is encoded as %s', async (accepted, encoding) => {
  const response = await ask('/quran/suras', accepted);

  expect(response.headers.get('content-encoding')).toBe(encoding);
  expect((await response.json()).suras).toHaveLength(114);
});

it('neither a small read nor the reply to a write is zipped', async () => {
  const responses = [
    await ask('/account', 'gzip'),
    await ask('/quran/passage', 'gzip', { sura: 2, from: 1, to: 30 }),
  ];

  for (const response of responses) {
    expect([response.status, response.headers.get('content-encoding')]).toEqual([200, null]);
    await response.text();
  }
});
