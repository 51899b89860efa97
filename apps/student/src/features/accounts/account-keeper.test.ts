import { maryam, repliesFor, sitting, tokensFor } from '../../../test/family';
import { entries } from '../../../test/memory-storage';
import { scriptServer } from '../../../test/server';
import { createAccountKeeper } from './account-keeper';

jest.useFakeTimers();

const settle = () => jest.advanceTimersByTimeAsync(0);
const stored = (part) => [...entries.keys()].filter((key) => key.includes(part));
const namesOf = (server) => server.calls.map(({ name }) => name);

async function start() {
  const keeper = createAccountKeeper('https://school.test');
  await keeper.restore();
  return keeper;
}

test("signing out clears the copies, and keeps unsent work for that account's return", async () => {
  const server = scriptServer(repliesFor());
  const keeper = await start();
  await keeper.signIn(tokensFor(maryam));
  const { cache, reads, outbox } = keeper.studentOf('maryam');
  await cache.fetchAhead(reads.home());
  server.isReachable = false;
  await outbox.start();
  await outbox.add(sitting);
  expect(stored('/cache/')).toHaveLength(1);

  await keeper.signOut();
  server.isReachable = true;
  await keeper.signIn(tokensFor({ ...maryam, id: 'yusuf' }));
  await keeper.studentOf('yusuf').outbox.start();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(stored('/cache/')).toEqual([]);
  expect(namesOf(server)).not.toContain('submitTest');

  await keeper.signOut();
  await keeper.signIn(tokensFor(maryam));
  await outbox.start();
  await settle();
  expect(server.calls.at(-1)).toMatchObject({ name: 'submitTest', input: { studentId: 'maryam' } });
  expect(stored('/outbox/')).toEqual([]);
});

test('a refresh that succeeds after signing out signs nobody back in', async () => {
  scriptServer(repliesFor());
  const keeper = await start();
  await keeper.signIn(tokensFor(maryam));
  await keeper.signOut();

  await keeper.client.session.accessToken();
  expect(keeper.state.getState().account).toBeNull();
});

test('a sign-out made offline is repeated at the next start, once', async () => {
  const server = scriptServer(repliesFor());
  const keeper = await start();
  await keeper.signIn(tokensFor(maryam));
  server.isReachable = false;
  await keeper.signOut();

  server.isReachable = true;
  await start().then(settle);
  await start().then(settle);
  expect(server.calls).toMatchObject([
    { name: 'signOut', input: { refreshToken: 'refresh-maryam' } },
  ]);
});

test('a sign-out made offline never ends the session of whoever has signed in since', async () => {
  const server = scriptServer(repliesFor());
  const [tab, otherTab] = [await start(), await start()];
  await tab.signIn(tokensFor(maryam));
  server.isReachable = false;
  await tab.signOut();

  server.isReachable = true;
  await otherTab.signIn(tokensFor({ ...maryam, id: 'yusuf' }));
  await tab.repeatSignOut();
  expect(server.calls).toEqual([]);
});

test("a language chosen at Welcome replaces the account's", async () => {
  const server = scriptServer({
    updateProfile: ({ language }) => tokensFor({ ...maryam, language }),
  });
  const keeper = await start();
  await keeper.chooseLanguage('ur');
  await keeper.signIn(tokensFor(maryam));

  expect(keeper.state.getState().account.users[0].language).toBe('ur');
  expect(server.calls).toMatchObject([{ name: 'updateProfile', input: { language: 'ur' } }]);
});
