import { randomBytes } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { closeChromium, newBrowserDevice } from './storage/indexed-db';
import { newPhoneDevice } from './storage/sqlite';

vi.setConfig({ testTimeout: 60_000, hookTimeout: 60_000 });
afterAll(closeChromium);

const DISK_BYTES = 4_000_000;
const noise = (length) => randomBytes(length).toString('base64').slice(0, length);

describe.each([
  ['IndexedDB in Chromium', newBrowserDevice],
  ['SQLite', newPhoneDevice],
])('%s', (_, newDevice) => {
  let startApp, storage;
  beforeEach(async () => {
    startApp = await newDevice(DISK_BYTES);
    storage = await startApp();
  });

  test('a key that was never set has no value, and removing it is harmless', async () => {
    await storage.remove('unknown');
    expect(await storage.get('unknown')).toBeUndefined();
  });

  test('what was set, replaced and removed is the same after a restart', async () => {
    await Promise.all(['kept', 'replaced', 'removed'].map((key) => storage.set(key, 'first')));
    await storage.set('replaced', 'second');
    await storage.remove('removed');

    const { get } = await startApp();
    const values = [await get('kept'), await get('replaced'), await get('removed')];
    expect(values).toEqual(['first', 'second', undefined]);
  });

  test('any text comes back exactly, as a key and as a value', async () => {
    const texts = ['', '007', '1e3', 'A', 'a', 'a ', 'بِسْمِ ٱللَّهِ', '🕌', `'"; -- ?%_\\`, '\n'];
    for (const text of texts) await storage.set(text, text);
    for (const text of texts) expect(await storage.get(text)).toBe(text);
  });

  test('a lesson of a megabyte is kept whole', async () => {
    const lesson = noise(1_000_000);
    await storage.set('lesson', lesson);
    expect((await storage.get('lesson')) === lesson).toBe(true);
  });

  test("a range holds one child's keys, and none of a neighbour's", async () => {
    const own = ['ali/', 'ali/outbox/1', 'ali/مسودة', 'ali/🕌'];
    const others = ['ali', 'ali.', 'ali0', 'alia/outbox/1', 'Ali/outbox/1'];
    await Promise.all([...own, ...others].map((key) => storage.set(key, '')));
    expect((await storage.keysBetween('ali/', 'ali0')).sort()).toEqual(own);
  });

  test('of writes made at once, none is lost and the last to a key stands', async () => {
    const numbers = Array.from({ length: 20 }, (_, index) => String(index));
    await Promise.all(numbers.flatMap((n) => [storage.set(`n/${n}`, n), storage.set('last', n)]));
    expect(await storage.keysBetween('n/', 'n0')).toHaveLength(20);
    expect(await storage.get('last')).toBe('19');
  });

  test('a full disk refuses a write, keeps what was there, and takes what fits', async () => {
    await storage.set('answer', 'saved');
    await expect(storage.set('answer', noise(DISK_BYTES * 2))).rejects.toThrow(/full|quota/i);
    await storage.set('next', 'saved');
    expect([await storage.get('answer'), await storage.get('next')]).toEqual(['saved', 'saved']);
  });
});
