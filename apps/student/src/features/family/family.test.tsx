import { act, fireEvent, screen } from 'expo-router/testing-library';
import { launchApp } from '../../../test/app';
import { maryam, repliesFor, sitting, tokensFor } from '../../../test/family';
import { entries } from '../../../test/memory-storage';
import { refuse, scriptServer } from '../../../test/server';
import { openStore } from '../../device/store';
import { createAccountKeeper } from '../accounts/account-keeper';
import { openAs } from './destination';
import { hashPin } from './pin';

const settle = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
const heading = (name) => screen.queryByRole('heading', { name });
const storedOf = (id) => [...entries.keys()].filter((key) => key.includes(id));

async function press(...names) {
  for (const name of names) {
    fireEvent.press(screen.getByRole('button', { name }));
    await settle();
  }
}

/** Maryam is studying. Yusuf has the PIN 2468, and a test that is yet to be sent. */
async function familyPhone() {
  const yusuf = {
    ...maryam,
    id: 'yusuf',
    displayName: 'Yusuf',
    pinHash: await hashPin('yusuf', '2468'),
  };
  const account = { ...tokensFor(maryam).account, users: [maryam, yusuf] };
  await openStore('device').set('account', { account, activeId: 'maryam', ending: null });
  await createAccountKeeper('https://school.test').studentOf('yusuf').outbox.add(sitting);
  return scriptServer({ ...repliesFor(), refresh: () => ({ ...tokensFor(maryam), account }) });
}

test("a child's work is sent in their own name while a sibling is studying", async () => {
  const server = await familyPhone();
  await launchApp();

  expect(heading('Maryam')).toBeOnTheScreen();
  expect(server.calls.filter(({ name }) => name === 'submitTest')).toMatchObject([
    { input: { studentId: 'yusuf' } },
  ]);
});

test('a PIN is checked offline, and five wrong ones bring a pause', async () => {
  (await familyPhone()).isReachable = false;
  await launchApp();
  await press('Switch to Yusuf', ...'1111'.repeat(5), ...'2468');
  expect(screen.getByText('Too many tries. Wait a minute.')).toBeOnTheScreen();

  await settle(60_000);
  await press(...'2468');
  expect(screen.getByRole('button', { name: 'Switch to Maryam' })).toBeOnTheScreen();
});

test("a notification's screen opens under its child, once the PIN is given", async () => {
  const server = await familyPhone();
  await launchApp();
  act(() => openAs('yusuf', '/classes/saturday'));
  await settle();
  await press(...'2468');

  expect(screen).toHavePathname('/classes/saturday');
  const readers = server.calls.flatMap(({ name, input }) =>
    name === 'lessonsByCourse' ? input.studentId : [],
  );
  expect(readers.at(-1)).toBe('yusuf');
});

test("signing out warns of a sibling's unsent work", async () => {
  (await familyPhone()).isReachable = false;
  await launchApp('/profile');
  await press('Sign out');
  expect(screen.getByText(/Yusuf has work that hasn't reached/)).toBeOnTheScreen();
});

test.each([
  ['the child was removed', () => tokensFor(maryam)],
  ['the account was deleted', refuse('SESSION_ENDED', { isDeleted: true })],
])('nothing of a child stays once %s on another device', async (_, refresh) => {
  const server = await familyPhone();
  Object.assign(server.handlers, { refresh, submitTest: refuse('NOT_FOUND') });
  await launchApp();
  await settle(1_000);
  expect(storedOf('yusuf')).toEqual([]);
});
