import { act, screen, waitFor } from '@testing-library/react-native';
import { launchApp, rememberAccount } from '../../../../test/app';
import { repliesFor } from '../../../../test/family';
import { ALIF, lessonWith, tested } from '../../../../test/lessons';
import { leaveAppFor } from '../../../../test/phone';
import { tap, type } from '../../../../test/play';
import { refuse, scriptServer } from '../../../../test/server';

const TIMED = { test: { tries: 1, minutes: 2 } };

const FIRST_ANSWER_ONLY = {
  lessonRevisionId: 'alif-1',
  answers: [
    { exerciseRevisionId: 'trueFalse-1', answer: { value: true } },
    { exerciseRevisionId: 'numeric-1', answer: null },
  ],
};

async function answerFirstQuestion(changes = {}) {
  const lesson = () =>
    lessonWith({ exercises: [tested('trueFalse'), tested('numeric')], ...changes });
  const server = scriptServer({ ...repliesFor(), lesson });
  await rememberAccount();
  await launchApp(`${ALIF}/test`);
  await tap('button', 'Start test');
  await tap('radio', 'True');
  return server;
}

const sittingsSentTo = ({ calls }) =>
  calls.filter(({ name }) => name === 'submitTest').map(({ input }) => input);

test.each([
  ['republished', () => lessonWith({ revisionId: 'alif-2', exercises: [tested('matching')] })],
  ['deleted', refuse('NOT_FOUND')],
])('a sitting goes on after a restart, though its lesson was %s', async (_name, lesson) => {
  const server = await answerFirstQuestion();
  screen.unmount();
  server.handlers.lesson = lesson;
  await launchApp(`${ALIF}/test`);

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  await tap('button', 'Review', 'Send test', 'Send now');
  await waitFor(() => expect(sittingsSentTo(server)).toMatchObject([FIRST_ANSWER_ONLY]));
});

test('when time runs out, what has been answered is sent', async () => {
  const server = await answerFirstQuestion(TIMED);
  await act(() => jest.advanceTimersByTimeAsync(110_000));
  expect(sittingsSentTo(server)).toEqual([]);

  await act(() => jest.advanceTimersByTimeAsync(11_000));
  await waitFor(() => expect(sittingsSentTo(server)).toMatchObject([FIRST_ANSWER_ONLY]));
  expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
});

test('a test that ran out while the app was closed is sent from Home', async () => {
  const server = await answerFirstQuestion(TIMED);
  screen.unmount();
  await launchApp('/');
  jest.setSystemTime(Date.now() + 3_600_000);
  await act(() => jest.advanceTimersByTimeAsync(1_000));

  await waitFor(() => expect(sittingsSentTo(server)).toMatchObject([FIRST_ANSWER_ONLY]));
});

test('time hidden by setting the clock back with the app closed is taken, and stays taken', async () => {
  const server = await answerFirstQuestion(TIMED);
  server.aheadMs = 85_000;
  for (const isReachable of [true, true, false]) {
    screen.unmount();
    server.isReachable = isReachable;
    await launchApp(`${ALIF}/test`);
    await act(() => jest.advanceTimersByTimeAsync(1_000));
    expect(screen.getByRole('timer')).toHaveTextContent(/^0:3\d$/);
  }
});

test('a clock that was set back before a test, with the app away, costs it no time', async () => {
  const lesson = () => lessonWith({ exercises: [tested('trueFalse')], ...TIMED });
  const server = scriptServer({ ...repliesFor(), lesson });
  await rememberAccount();
  await launchApp(`${ALIF}/test`);
  await screen.findByRole('button', { name: 'Start test' });
  Object.assign(server, { isReachable: false, aheadMs: 3_600_000 });
  await leaveAppFor(1_000);
  await tap('button', 'Start test');
  await screen.findByRole('timer');

  server.isReachable = true;
  await leaveAppFor(1_000);
  await act(() => jest.advanceTimersByTimeAsync(2_000));
  expect(screen.getByRole('timer')).toHaveTextContent(/^1:5\d$/);
});

test('a sitting that waits for the network uses its try, and then gets its score', async () => {
  const server = await answerFirstQuestion();
  server.isReachable = false;
  await tap('button', 'Next');
  await type('Your answer (letters)', '28');
  await tap('button', 'Review', 'Send test', 'Send now');
  await screen.findByText('Waiting to send');

  screen.unmount();
  await launchApp(`${ALIF}/test`);
  expect(await screen.findByText('Your test is saved')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Start test|Retake test/ })).toBeNull();

  server.handlers.correctedTest = ({ submissionId }) => ({
    ...server.handlers.submitTest({ id: submissionId }),
    items: [],
  });
  server.handlers.lesson = () =>
    lessonWith(sittingsSentTo(server).map(server.handlers.submitTest)[0]);
  server.isReachable = true;
  await act(() => jest.advanceTimersByTimeAsync(5_000));
  expect(await screen.findByText('75%')).toBeOnTheScreen();
  expect(sittingsSentTo(server)).toHaveLength(1);
});
