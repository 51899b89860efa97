import { createDevice, delay, pass } from '../test/device';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** `fates` gives the failure that each named write meets, and `ms` how long its request takes. */
async function open(fates = {}) {
  const tried = [];
  const arrived = [];
  const device = createDevice(async ({ name, ms }) => {
    tried.push(name);
    if (ms) await delay(ms);
    if (fates[name]) throw new Error(fates[name]);
    arrived.push(name);
  });
  const outbox = device.openTab();
  await outbox.start();
  return { device, outbox, fates, tried, arrived };
}

test('a write is on the disk when add resolves, and leaves it only once it has arrived', async () => {
  const { device, outbox, arrived } = await open();
  const id = await outbox.add({ name: 'answer', ms: 100 });
  await pass(99);
  expect(device.disk.get(id)).toMatchObject({ name: 'answer' });
  expect(outbox.items()).toMatchObject([{ id, status: 'sending' }]);

  await pass(1);
  expect([arrived, device.disk.size, outbox.items()]).toEqual([['answer'], 0, []]);
});

test('a full disk rejects the write, which is neither shown nor sent, and later ones work', async () => {
  const { device, outbox, arrived } = await open();
  device.isFull = true;
  await expect(outbox.add({ name: 'first' })).rejects.toThrow('The disk is full.');
  expect(outbox.items()).toEqual([]);

  device.isFull = false;
  await outbox.add({ name: 'second' });
  await pass();
  expect(arrived).toEqual(['second']);
});

test('an unanswered write is tried ever less often, but at least once a minute', async () => {
  const { outbox, tried } = await open({ answer: 'unanswered' });
  await outbox.add({ name: 'answer' });
  await pass(3_000);
  expect(tried).toHaveLength(3);

  await pass(3_600_000);
  expect(tried.length).toBeGreaterThanOrEqual(60);
  expect(tried.length).toBeLessThanOrEqual(127);
});

test('waking sends at once, however long the delay had grown', async () => {
  const { outbox, fates, arrived } = await open({ answer: 'unanswered' });
  await outbox.add({ name: 'answer' });
  await pass(600_000);

  delete fates.answer;
  await outbox.wake();
  await pass();
  expect(arrived).toEqual(['answer']);
});

test('a refused write is kept, and holds back only what depends on it until it is retried', async () => {
  const { outbox, fates, tried, arrived } = await open({ test: 'refused' });
  const id = await outbox.add({ name: 'test' });
  await outbox.add({ name: 'its recording', lane: 'uploads' }, { after: [id] });
  await outbox.add({ name: 'other' });
  await pass(600_000);
  expect(tried).toEqual(['test', 'other']);
  expect(outbox.items().map(({ status }) => status)).toEqual(['refused', 'waiting']);

  delete fates.test;
  outbox.retry(id);
  await pass();
  expect(arrived).toEqual(['other', 'test', 'its recording']);
});

test('an ended session stops all sending until the outbox is started again', async () => {
  const { outbox, fates, tried, arrived } = await open({ first: 'signedOut' });
  await outbox.add({ name: 'first' });
  await outbox.add({ name: 'second' });
  await outbox.wake();
  await pass(600_000);
  expect(tried).toEqual(['first']);

  delete fates.first;
  await outbox.start();
  await pass();
  expect(arrived.sort()).toEqual(['first', 'second']);
});

test('a slow upload holds up no answer', async () => {
  const { outbox, arrived } = await open();
  await outbox.add({ name: 'recording', lane: 'uploads', ms: 300_000 });
  await outbox.add({ name: 'answer' });
  await pass();
  expect(arrived).toEqual(['answer']);
});

test('writes that keep timing out never take every turn', async () => {
  const { outbox, arrived } = await open({ stuck: 'unanswered' });
  for (let count = 0; count < 5; count++) await outbox.add({ name: 'stuck', ms: 30_000 });
  await outbox.add({ name: 'answer' });
  await pass(150_000);
  expect(arrived).toEqual(['answer']);
});

test('writes go in the order made after a restart, even though the clock was put back', async () => {
  const { device, outbox, arrived } = await open();
  outbox.stop();
  await outbox.add({ name: 'first' });
  jest.setSystemTime(0);
  await outbox.add({ name: 'second' });

  await device.openTab().start();
  await pass();
  expect(arrived).toEqual(['first', 'second']);
});

test('adding an id that is still waiting keeps the first write', async () => {
  const { outbox } = await open({ first: 'unanswered' });
  await outbox.add({ name: 'first' }, { id: 'same' });
  await outbox.add({ name: 'second' }, { id: 'same' });
  expect(outbox.items()).toMatchObject([{ name: 'first' }]);
});

test('a tab sends what another left, and the other does not send it again', async () => {
  const { device, outbox, fates, arrived } = await open({ answer: 'unanswered' });
  const other = device.openTab();
  await other.start();
  await outbox.add({ name: 'answer' });
  await pass();

  delete fates.answer;
  await other.wake();
  await pass(60_000);
  expect([arrived, outbox.items()]).toEqual([['answer'], []]);
});

test('a series keeps its order through failures, and goes on past a refusal', async () => {
  const { outbox, fates, arrived } = await open({ first: 'unanswered' });
  for (const name of ['first', 'second', 'third']) await outbox.add({ name, series: 'thread' });
  await outbox.add({ name: 'answer' });
  await pass(60_000);
  expect(arrived).toEqual(['answer']);

  fates.first = 'refused';
  await pass(60_000);
  expect(arrived).toEqual(['answer', 'second', 'third']);
  expect(outbox.items()).toMatchObject([{ name: 'first', status: 'refused' }]);
});
