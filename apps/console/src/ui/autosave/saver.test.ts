import { refusal } from '@icc/api';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { versionedServer } from '../../../test/versioned-server';
import { createSaver } from './saver';
import { unsavedCopy } from './unsaved-copy';

function openTab(server, remote = {}) {
  const saver = createSaver(
    server.stored,
    { ...server.remote, ...remote },
    unsavedCopy(localStorage, 'lesson'),
  );
  return { ...saver, state: saver.store.getState };
}

const pass = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);

function closeEveryTab() {
  window.dispatchEvent(new Event('pagehide'));
  vi.clearAllTimers();
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => {
  closeEveryTab();
  localStorage.clear();
  vi.restoreAllMocks();
});

test('a burst of typing is saved once, and leaves no copy in the browser', async () => {
  const server = versionedServer('');
  const tab = openTab(server);
  ['a', 'al', 'alif'].forEach((text) => tab.edit(text));
  expect(tab.state().status).toBe('saving');

  await pass(2);
  expect(server).toMatchObject({ stored: { value: 'alif' }, requests: 1 });
  expect(tab.state().status).toBe('saved');
  expect(localStorage).toHaveLength(0);
});

test('a burst of typing is copied to the browser once, before it is sent', async () => {
  const server = versionedServer('');
  const tab = openTab(server);
  const writes = vi.spyOn(Storage.prototype, 'setItem');
  ['a', 'al', 'alif'].forEach((text) => tab.edit(text));

  await pass(0.5);
  expect(writes).toHaveBeenCalledOnce();
  expect(server.requests).toBe(0);
  expect(openTab(server).state().value).toBe('alif');
});

test('on a slow network one save is in flight, and the last words still arrive', async () => {
  const server = versionedServer('', { latencyMs: 5_000 });
  const tab = openTab(server);
  for (let word = 1; word <= 12; word++) {
    tab.edit(`word ${word}`);
    await pass(1);
  }
  await pass(15);
  expect(server).toMatchObject({ stored: { value: 'word 12' }, mostInFlight: 1 });
});

test('steady typing on a quick network saves about once a second', async () => {
  const server = versionedServer('', { latencyMs: 150 });
  const tab = openTab(server);
  for (let key = 0; key < 100; key++) {
    tab.edit(`key ${key}`);
    await pass(0.1);
  }
  expect(server.requests).toBeGreaterThan(5);
  expect(server.requests).toBeLessThanOrEqual(10);
});

test('flushing gives the version that holds the very latest edit', async () => {
  const server = versionedServer('', { latencyMs: 3_000 });
  const tab = openTab(server);
  tab.edit('first');
  await pass(2);
  tab.edit('second');
  const flushed = tab.flush();
  await pass(10);
  expect(server.stored).toEqual({ version: await flushed, value: 'second' });
});

test('text typed offline is saved by itself when the network returns', async () => {
  const server = versionedServer('', { network: 'down' });
  const tab = openTab(server);
  for (let minute = 1; minute <= 200; minute++) {
    tab.edit(`minute ${minute}`);
    await pass(60);
  }
  expect(tab.state().status).toBe('offline');

  server.network = 'up';
  await pass(20);
  expect(server.stored.value).toBe('minute 200');
  expect(tab.state().status).toBe('saved');
});

test("a lost reply is not taken for someone else's edit, even after the tab is closed", async () => {
  const server = versionedServer('', { network: 'losesReplies' });
  const tab = openTab(server);
  tab.edit('first');
  await pass(1.5);
  tab.edit('second');
  closeEveryTab();

  server.network = 'up';
  const reopened = openTab(server);
  expect(reopened.state().value).toBe('second');
  await pass(2);
  expect(server.stored.value).toBe('second');
  expect(reopened.state().status).toBe('saved');
});

async function inConflict() {
  const server = versionedServer('');
  const tab = openTab(server);
  server.saveAsColleague('theirs');
  tab.edit('mine');
  await pass(2);
  return { server, tab };
}

test('a stale save keeps both texts, and typing on overwrites nothing', async () => {
  const { server, tab } = await inConflict();
  tab.edit('mine, and more');
  await pass(60);
  expect(tab.state()).toMatchObject({ status: 'conflict', value: 'mine, and more' });
  expect(server.stored.value).toBe('theirs');
  expect(await tab.flush()).toBeNull();
});

test('a conflict is still there to settle after a reload', async () => {
  const { server } = await inConflict();
  closeEveryTab();
  const reopened = openTab(server);
  await pass(2);
  expect(reopened.state()).toMatchObject({ status: 'conflict', value: 'mine' });
  expect(server.stored.value).toBe('theirs');
});

test('keeping mine replaces their version', async () => {
  const { server, tab } = await inConflict();
  await Promise.all([tab.keepMine(), pass(2)]);
  expect(server.stored.value).toBe('mine');
  expect(tab.state().status).toBe('saved');
});

test('taking theirs can be undone', async () => {
  const { server, tab } = await inConflict();
  const undo = await tab.takeTheirs();
  expect(tab.state()).toMatchObject({ status: 'saved', value: 'theirs', generation: 1 });

  undo();
  await pass(2);
  expect(server.stored.value).toBe('mine');
  expect(tab.state().generation).toBe(2);
});

test('the same text saved from another tab is no conflict', async () => {
  const server = versionedServer({});
  const tab = openTab(server);
  server.saveAsColleague({ ar: 'باء', en: 'Ba' });
  tab.edit({ en: 'Ba', ar: 'باء' });
  await pass(2);
  expect(tab.state().status).toBe('saved');
});

test("an idle editor follows a colleague's save, but never an old read", async () => {
  const server = versionedServer('old');
  const oldRead = server.stored;
  const tab = openTab(server);
  tab.edit('mine');
  await pass(2);
  tab.receive(oldRead);
  expect(tab.state().value).toBe('mine');

  server.saveAsColleague('theirs');
  tab.receive(server.stored);
  expect(tab.state().value).toBe('theirs');
});

test("a colleague's save never replaces text that is being typed", () => {
  const server = versionedServer('');
  const tab = openTab(server);
  tab.edit('mine');
  server.saveAsColleague('theirs');
  tab.receive(server.stored);
  expect(tab.state().value).toBe('mine');
});

test('a refused save is not repeated, and any number of them leave saving possible', async () => {
  const server = versionedServer('', { refuses: refusal('TOO_LARGE') });
  const tab = openTab(server);
  for (let edit = 0; edit < 150; edit++) {
    tab.edit(`huge ${edit}`);
    await pass(30);
  }
  expect(server.requests).toBe(150);
  expect(tab.state()).toMatchObject({ status: 'refused', value: 'huge 149' });

  server.refuses = null;
  tab.edit('small');
  await pass(2);
  expect(server.stored.value).toBe('small');
});

test('an invalid value is kept in the browser and not sent', async () => {
  const server = versionedServer('Title');
  const tab = openTab(server, { isValid: (text) => text !== '' });
  tab.edit('');
  await pass(2);
  expect(tab.state().status).toBe('invalid');
  expect(server.requests).toBe(0);
  expect(openTab(server).state().value).toBe('');
});

test("full storage doesn't stop the save", async () => {
  vi.spyOn(Storage.prototype, 'setItem').mockImplementation(() => {
    throw new DOMException('Full', 'QuotaExceededError');
  });
  const server = versionedServer('');
  openTab(server).edit('text');
  await pass(2);
  expect(server.stored.value).toBe('text');
});

test('two tabs closed while offline each get their text back', async () => {
  const server = versionedServer('', { network: 'down' });
  const tabs = [openTab(server), openTab(server)];
  tabs.forEach((tab, index) => tab.edit(`tab ${index}`));
  closeEveryTab();
  await pass(60);
  const reopened = [openTab(server), openTab(server)];
  expect(reopened.map((tab) => tab.state().value).sort()).toEqual(['tab 0', 'tab 1']);
});

test("whatever the network and the tab do, a lone teacher's last text is saved", async () => {
  const event = fc.constantFrom(
    'type',
    'type',
    'wait',
    'flush',
    'reload',
    'up',
    'down',
    'losesReplies',
    'signedOut',
  );
  const property = fc.asyncProperty(
    fc.array(event, { maxLength: 60, size: 'max' }),
    async (events) => {
      const server = versionedServer(0, { latencyMs: 400 });
      let tab = openTab(server);
      let typed = 0;
      for (const name of events) {
        if (name === 'type') tab.edit(++typed);
        else if (name === 'wait') await pass(0.7);
        else if (name === 'flush') await Promise.race([tab.flush(), pass(0)]);
        else if (name === 'signedOut') server.refuses = refusal('SESSION_ENDED');
        else if (name === 'reload') {
          closeEveryTab();
          tab = openTab(server);
        } else Object.assign(server, { network: name, refuses: null });
        expect(tab.state().value).toBe(typed);
      }
      Object.assign(server, { network: 'up', refuses: null });
      await Promise.all([tab.flush(), pass(60)]);
      expect([tab.state().status, server.stored.value, localStorage.length]).toEqual([
        'saved',
        typed,
        0,
      ]);
    },
  );
  await fc.assert(property.beforeEach(() => localStorage.clear()).afterEach(closeEveryTab), {
    seed: 1,
    numRuns: 300,
  });
});
