import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { launchApp, rememberAccount } from '../../../../test/app';
import { repliesFor } from '../../../../test/family';
import { ALIF, lessonWith, practised } from '../../../../test/lessons';
import { storage } from '../../../../test/memory-storage';
import { tap, type } from '../../../../test/play';
import { refuse, scriptServer } from '../../../../test/server';

const forReview = (sent) => ({
  attempt: { ...sent, status: 'awaitingReview', outcome: 'awaiting', score: null, parts: [] },
});

async function openExercise(kind, handlers = {}) {
  const lesson = () => lessonWith({ exercises: [practised(kind)] });
  const server = scriptServer({ ...repliesFor(), lesson, ...handlers });
  await rememberAccount();
  await launchApp(`${ALIF}/exercises/${kind}`);
  await screen.findByText('1 of 1');
  return server;
}

async function restart(kind) {
  screen.unmount();
  await launchApp(`${ALIF}/exercises/${kind}`);
}

afterEach(() => jest.restoreAllMocks());

test('an answer is marked with no network, and is still marked after a restart', async () => {
  const server = await openExercise('fillBlanks');
  server.isReachable = false;
  await type('Blank 1', 'الكتاب');
  await type('Blank 2', 'المكتبه');
  await tap('button', 'Check');
  expect(await screen.findByText('Nearly there, check the last letter')).toBeOnTheScreen();

  await restart('fillBlanks');
  expect(await screen.findByText('Partly right')).toBeOnTheScreen();
  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
});

test('an unfinished answer survives a restart', async () => {
  await openExercise('writtenAnswer');
  await type('Your answer', 'My family is');
  await restart('writtenAnswer');
  expect(await screen.findByDisplayValue('My family is')).toBeOnTheScreen();
});

test('a refused answer is not called sent until a retry succeeds', async () => {
  const server = await openExercise('writtenAnswer', { submitAttempt: refuse('NOT_FOUND') });
  await type('Your answer', 'My family is small.');
  await tap('button', 'Send');
  await screen.findByText('Not sent – retry');
  expect(screen.queryByText('Sent for review')).toBeNull();

  server.handlers.submitAttempt = forReview;
  await tap('button', 'Not sent – retry');
  expect(await screen.findByText('Sent for review')).toBeOnTheScreen();
});

test('another try starts from what was written, and is a later take', async () => {
  const server = await openExercise('writtenAnswer', { submitAttempt: forReview });
  await type('Your answer', 'My family is small.');
  await tap('button', 'Send', 'Try again', 'Send');
  await screen.findByText('Sent for review');

  const sent = server.calls.filter(({ name }) => name === 'submitAttempt');
  expect(sent.map(({ input }) => [input.take, input.answer.text])).toEqual([
    [1, 'My family is small.'],
    [2, 'My family is small.'],
  ]);
});

test('a full device gives no verdict, says so, and keeps the answer on screen', async () => {
  await openExercise('trueFalse');
  jest.spyOn(storage, 'set').mockRejectedValue(new Error('The disk is full.'));
  await tap('radio', 'True');
  await tap('button', 'Check');

  expect(await screen.findByText(/could not save your work/)).toBeOnTheScreen();
  expect(screen.queryByText('Correct')).toBeNull();
  expect(screen.getByRole('radio', { name: 'True' })).toBeChecked();
});

/** Holds every write to the device, until the returned function fails them all. */
function stallDisk() {
  let fail;
  const stalled = new Promise((_, reject) => (fail = reject));
  jest.spyOn(storage, 'set').mockReturnValue(stalled);
  return () => act(async () => fail(new Error('The disk is full.')));
}

test('a verdict does not wait for a slow disk, but leaving does, and a failure withdraws it', async () => {
  await openExercise('trueFalse');
  await tap('radio', 'True');
  const fail = stallDisk();
  await tap('button', 'Check', 'Close');
  expect(screen.getByText('Correct')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();

  await fail();
  expect(screen.getByText(/could not save your work/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check' })).toBeEnabled();
});

test('Close, tapped twice while a slow disk is writing, goes back by one screen', async () => {
  await openExercise('trueFalse');
  await tap('radio', 'True');
  let finish;
  jest.spyOn(storage, 'set').mockReturnValue(new Promise((resolve) => (finish = resolve)));
  jest.spyOn(router, 'canGoBack').mockReturnValue(true);
  const back = jest.spyOn(router, 'back').mockReturnValue(undefined);
  await tap('button', 'Check', 'Close', 'Close');
  expect(back).not.toHaveBeenCalled();

  finish();
  await act(() => jest.advanceTimersByTimeAsync(0));
  expect(back).toHaveBeenCalledTimes(1);
});

test('work for the teacher is not called saved while the disk is still writing it', async () => {
  await openExercise('writtenAnswer');
  await type('Your answer', 'My family is small.');
  stallDisk();
  await tap('button', 'Send');
  expect(screen.queryByText(/saved|for review/i)).toBeNull();
  expect(screen.getByRole('button', { name: 'Send' })).toBeOnTheScreen();
});
