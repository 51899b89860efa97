import fc from 'fast-check';
import { afterAll, expect, inject, test, vi } from 'vitest';
import { startWorld } from '../../apps/server/test/world';
import { newFamily } from './outbox/family';
import { expectDelivered } from './outbox/model';
import { FAULTS, unreliableFetch, UploadRequest } from './outbox/network';
import { phoneTime, tally } from './outbox/phone';
import { anyStep, STEPS, take } from './outbox/steps';

// The app's own outbox, senders, cache and client meet a real server and database. Only the
// phone's hardware and its network are played by the test.

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('../../apps/student/src/device/storage', () => import('./outbox/phone'));
vi.mock('../../apps/student/src/device/files', () => import('./outbox/phone'));
vi.stubGlobal('fetch', unreliableFetch);
vi.stubGlobal('XMLHttpRequest', UploadRequest);
Date.now = phoneTime;

const world = await startWorld();
const writes = inject('writesPerFamily');

const unmet = () =>
  [...Object.keys(FAULTS), ...Object.keys(STEPS), 'killed', 'diskFull'].filter(
    (name) => !tally[name],
  );

afterAll(() => console.info(JSON.stringify(tally)));

test.concurrent.for(inject('seeds'))(
  'all that was called saved arrives once, under its child, marked as it was asked (seed %i)',
  async (seed) => {
    const family = await newFamily(world, seed);
    const saved = () => [...family.model.values()].filter(({ isSaved }) => isSaved).length;

    for (const step of fc.sample(anyStep, { seed, numRuns: writes * 20, unbiased: true })) {
      if (saved() < writes || unmet().length > 0) await take(step, family);
    }
    await family.reconnect();

    expect(saved()).toBeGreaterThanOrEqual(writes);
    expect(family.phones.map(({ needlessSignOuts }) => needlessSignOuts)).toEqual([0, 0]);
    await expectDelivered(family, world.db);
  },
);

test('the run met every fault and every kind of work', () => {
  expect(unmet()).toEqual([]);
});
