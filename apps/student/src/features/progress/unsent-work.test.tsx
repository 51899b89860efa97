import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { launchApp, rememberAccount } from '../../../test/app';
import { repliesFor, sitting, viewing } from '../../../test/family';
import { refuse, scriptServer } from '../../../test/server';
import { openStudent } from '../../offline';

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Leaves copies of Home, Course and Progress on the device, and a finished lesson unsent. */
async function finishLessonUnsent() {
  const server = scriptServer(repliesFor());
  await rememberAccount();
  const app = await launchApp('/progress');
  await screen.findByText('Lesson ba');
  act(() => router.push('/classes/saturday'));
  await screen.findByText('Start lesson 1');
  app.unmount();

  const { outbox } = openStudent({ api: {} }, 'maryam');
  await outbox.add(viewing('first', 'second'));
  await outbox.add(sitting);
  return server;
}

test('Home, Progress and Course all count unsent work, and its score arrives by itself', async () => {
  const server = await finishLessonUnsent();
  server.isReachable = false;
  await launchApp();
  expect(await screen.findByText('1 of 2 lessons done')).toBeVisible();
  expect(screen.getByRole('link', { name: 'Next lesson' })).toHaveTextContent(/Lesson ba/);
  expect(screen.getByText(/Your work is saved on this device/)).toBeVisible();

  fireEvent.press(screen.getByRole('tab', { name: 'Progress' }));
  expect(await screen.findByText('100% read')).toBeVisible();

  act(() => router.push('/classes/saturday'));
  const row = await screen.findByRole('link', { name: 'Lesson alif' });
  expect(row).toHaveTextContent(/Completed.*Waiting to send/);

  await wait(1_000);
  server.isReachable = true;
  await wait(60_000);
  expect(row).toHaveTextContent(/Completed.*Test: 75%/);
});

test('a refused test shows "Not sent – retry", and goes when that is pressed', async () => {
  const server = await finishLessonUnsent();
  server.handlers.submitTest = refuse('NOT_FOUND');
  await launchApp('/classes/saturday');
  const retry = await screen.findByRole('button', { name: 'Not sent – retry' });

  server.handlers = repliesFor();
  fireEvent.press(retry);
  expect(await screen.findByText('Test: 75%')).toBeVisible();
  expect(screen.queryByText('Not sent – retry')).toBeNull();
});

test('a slow server leaves the copy on screen, tagged "syncing"', async () => {
  const server = await finishLessonUnsent();
  server.handlers.refresh = () => new Promise(() => undefined);
  await launchApp();

  expect(await screen.findByText('syncing')).toBeVisible();
  expect(screen.getByText('First steps in Arabic')).toBeVisible();
});
