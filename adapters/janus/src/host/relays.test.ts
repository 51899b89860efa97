import { createHmac } from 'node:crypto';
import { LIMITS } from '@icc/domain';
import { expect, test } from 'vitest';
import { relaysFor } from './relays';

test('a device is sent to no outside server unless TURN is set up', () => {
  expect(relaysFor('guest', undefined)).toEqual([]);
});

test("a TURN password lasts as long as a class can, and isn't the secret", () => {
  const turn = { urls: ['turns:turn.example.org:443'], secret: 'shared' };
  const [{ urls, username, credential }] = relaysFor('guest', turn);

  expect(urls).toEqual(turn.urls);
  expect((parseInt(username) - Date.now() / 1000) / 60).toBeCloseTo(LIMITS.liveMinutes, 0);
  expect(credential).toBe(createHmac('sha1', 'shared').update(username).digest('base64'));
});
