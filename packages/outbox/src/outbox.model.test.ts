import fc from 'fast-check';
import { createDevice, delay, pass } from '../test/device';

const NETWORKS = ['working', 'losesRequests', 'losesReplies', 'refused', 'signedOut'];

/** Two tabs on one disk, a server that they reach through a changing network, and what was promised. */
function createWorld() {
  const world = { network: 'working', saved: new Map(), arrived: new Map(), early: [], tabs: [] };

  world.device = createDevice(async ({ id, value, after, ms }) => {
    const { network } = world;
    await delay(ms);
    if (network === 'losesRequests') throw new Error('unanswered');
    if (network === 'refused' || network === 'signedOut') throw new Error(network);
    if (after.some((needed) => !world.arrived.has(needed))) world.early.push(id);
    world.arrived.set(id, value);
    await delay(ms);
    if (network === 'losesReplies') throw new Error('unanswered');
  });

  world.restart = (tab) => {
    world.tabs[tab]?.kill();
    world.tabs[tab] = world.device.openTab();
    return world.tabs[tab].start();
  };
  return world;
}

const ACTIONS = {
  async add(world, { tab, write, isDependent }) {
    const after = isDependent ? [...world.saved.keys()].slice(-1) : [];
    const id = await world.tabs[tab].add(write, { after }).catch(() => null);
    expect(id === null).toBe(world.device.isFull);
    if (id) world.saved.set(id, write.value);
  },
  changeNetwork: (world, { network }) => (world.network = network),
  fillOrFreeDisk: ({ device }) => (device.isFull = !device.isFull),
  restart: (world, { tab }) => world.restart(tab),
  wake: (world, { tab }) => world.tabs[tab].wake(),
  retryAll: ({ tabs }, { tab }) => tabs[tab].items().forEach(({ id }) => tabs[tab].retry(id)),
};

const step = fc.record({
  action: fc.oneof(fc.constant('add'), fc.constantFrom(...Object.keys(ACTIONS))),
  tab: fc.nat(1),
  network: fc.constantFrom(...NETWORKS),
  isDependent: fc.boolean(),
  write: fc.record({
    value: fc.nat(),
    lane: fc.constantFrom('answers', 'uploads'),
    ms: fc.constantFrom(1, 50, 15_000),
  }),
  pauseMs: fc.constantFrom(0, 1, 60, 2_000, 40_000),
});

test('whatever was called saved arrives, after what it depends on, through any run of faults', async () => {
  jest.useFakeTimers();
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 40, size: 'max' }),
    async (steps) => {
      jest.clearAllTimers();
      const world = createWorld();
      await Promise.all([0, 1].map(world.restart));

      for (const { action, pauseMs, ...details } of steps) {
        await ACTIONS[action](world, details);
        await pass(pauseMs);
        const isLost = (id) => !world.arrived.has(id) && !world.device.disk.has(id);
        expect([...world.saved.keys()].filter(isLost)).toEqual([]);
      }

      // One tab is closed for good. In the other, the student signs in again and presses retry.
      world.network = 'working';
      world.tabs[1].kill();
      await pass(30_000);
      await world.tabs[0].start();
      ACTIONS.retryAll(world, { tab: 0 });
      await pass(3_600_000);

      expect(world.arrived).toEqual(world.saved);
      expect(world.early).toEqual([]);
      expect([world.device.disk.size, world.tabs[0].items()]).toEqual([0, []]);
    },
  );

  await fc.assert(property, { seed: Number(process.env.SEED ?? 1448), numRuns: 150 });
}, 120_000);
