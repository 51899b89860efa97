import { refusal } from '@icc/api';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { scriptProvider, scriptRoom } from '../test/scripted-room';
import { createRoom } from './room';

const wait = (milliseconds) => vi.advanceTimersByTimeAsync(milliseconds);

async function inRoom() {
  const network = scriptRoom();
  const { provider, calls } = scriptProvider();
  vi.stubGlobal('WebSocket', network.Socket);
  const room = createRoom(provider, { serverUrl: 'https://school.test', ...network });
  const phase = () => room.store.getState().phase;
  room.join();
  await wait(1);
  return { room, network, calls, phase };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a silent cut shows after 3 s, and the class resumes within 2 s of its end', async () => {
  const { network, phase, calls } = await inRoom();
  network.become('silent');
  await wait(2_900);
  expect(phase()).toBe('live');
  await wait(200);
  expect(phase()).toBe('reconnecting');

  await wait(17_000);
  network.become('up');
  await wait(2_000);
  expect(phase()).toBe('live');
  expect(network.ticketsUsed).toEqual(['ticket 1', 'ticket 2']);
  expect(calls.map(({ hasLeft }) => hasLeft)).toEqual([true, false]);
});

test('a short hiccup keeps the same call', async () => {
  const { network, phase, calls } = await inRoom();
  network.become('silent');
  await wait(5_000);
  network.become('up');
  await wait(1_000);
  expect([phase(), calls.length]).toEqual(['live', 1]);
});

test('news that the network is back resumes at once', async () => {
  const { room, network, phase } = await inRoom();
  network.become('silent');
  await wait(20_000);
  network.become('up');
  room.nudge();
  await wait(1);
  expect(phase()).toBe('live');
});

test('after 60 s it stops trying, until asked to rejoin', async () => {
  const { room, network, phase } = await inRoom();
  network.become('refusing');
  await wait(59_900);
  expect(phase()).toBe('reconnecting');
  await wait(200);
  network.become('up');
  await wait(30_000);
  expect(phase()).toBe('lost');

  room.join();
  await wait(1);
  expect(phase()).toBe('live');
});

test('stalled media falls under the same rule, though the server still speaks', async () => {
  const { phase, calls } = await inRoom();
  calls[0].link.onReconnecting(true);
  await wait(20_000);
  expect(phase()).toBe('reconnecting');
  calls[0].link.onReconnecting(false);
  expect(phase()).toBe('live');
  calls[0].link.onReconnecting(true);
  await wait(60_000);
  expect(phase()).toBe('lost');
});

test.each([
  ['CLASS_ENDED', 'ended'],
  ['REMOVED_FROM_CLASS', 'removed'],
  ['NOT_FOUND', 'notOpen'],
])('a ticket refused with %s after a drop shows as %s', async (code, shown) => {
  const { network, phase } = await inRoom();
  network.become('refusing');
  await wait(10_000);
  network.refusal = refusal(code);
  network.become('up');
  await wait(1_000);
  expect(phase()).toBe(shown);
});

test('a microphone stays open through a drop, but not into the next turn', async () => {
  const { room, network, calls } = await inRoom();
  network.show({ maySend: ['voice'] });
  room.choose({ isSpeaking: true });
  calls[0].link.onEnded();
  await wait(1_000);
  expect(calls[1].plan.isSpeaking).toBe(true);

  network.show({ maySend: [] });
  network.show({ maySend: ['voice'] });
  expect(calls[1].plan.isSpeaking).toBe(false);
});

test('whatever the network does, it holds one call, gives up only after 60 s, and leaves nothing', async () => {
  const spell = fc.record({
    state: fc.constantFrom('up', 'silent', 'refusing'),
    milliseconds: fc.integer({ min: 0, max: 45_000 }),
    isNoticed: fc.boolean(),
  });

  const property = fc.asyncProperty(fc.array(spell, { maxLength: 8 }), async (spells) => {
    const { room, network, phase, calls } = await inRoom();
    const changes = [];
    room.store.subscribe((now, before) => now.phase !== before.phase && changes.push(Date.now()));

    for (const { state, milliseconds, isNoticed } of spells) {
      network.become(state);
      if (isNoticed) room.nudge();
      await wait(milliseconds);
      expect(calls.filter(({ hasLeft }) => !hasLeft).length).toBeLessThanOrEqual(1);
    }
    network.become('up');
    await wait(8_100);
    if (phase() === 'lost') expect(changes.at(-1) - changes.at(-2)).toBe(60_000);
    else expect(phase()).toBe('live');

    room.leave();
    expect([vi.getTimerCount(), calls.every(({ hasLeft }) => hasLeft)]).toEqual([0, true]);
  });
  await fc.assert(property, { seed: 10, numRuns: 150 });
});
