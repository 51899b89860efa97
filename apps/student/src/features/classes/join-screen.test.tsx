import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchApp, rememberAccount } from '../../../test/app';
import { repliesFor, saturday } from '../../../test/family';
import { refuse, scriptServer } from '../../../test/server';

async function openJoin() {
  const server = scriptServer(repliesFor([]));
  await rememberAccount();
  const app = await launchApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Enter a class code' }));
  return { server, app };
}

async function enter(code) {
  fireEvent.changeText(await screen.findByLabelText('Class code'), code);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Join' })));
}

test("a valid code opens the course in the institute's colour", async () => {
  const { server, app } = await openJoin();
  server.handlers = {
    ...repliesFor(),
    joinClass: () => ({ class: saturday, alreadyJoined: false }),
  };
  await enter('acde-fghj');

  expect(await screen.findByRole('button', { name: 'Start lesson 1' })).toHaveStyle({
    backgroundColor: '#7a1f3d',
  });
  expect(app.getPathname()).toBe('/classes/saturday');
});

test.each([
  ['Code not recognised', { joinClass: refuse('CODE_NOT_RECOGNISED') }],
  ['Already joined', { joinClass: () => ({ class: saturday, alreadyJoined: true }) }],
  [
    'Too many tries. Try again in 3 minutes.',
    { joinClass: refuse('TOO_MANY_TRIES', { retryAfterSeconds: 150 }) },
  ],
])('"%s" is shown, and the student stays on the form', async (message, handlers) => {
  const { server, app } = await openJoin();
  Object.assign(server.handlers, handlers);
  await enter('ACDEFGHJ');

  expect(await screen.findByText(message)).toBeVisible();
  expect(app.getPathname()).toBe('/join');
});

test('with no network it says "Connect to join"', async () => {
  const { server } = await openJoin();
  server.isReachable = false;
  await enter('ACDEFGHJ');
  expect(await screen.findByText('Connect to join')).toBeVisible();
});

test('a code that is too short is explained without asking the server', async () => {
  const { server } = await openJoin();
  await enter('ACD');
  expect(await screen.findByText('A code has 6 to 10 letters and digits.')).toBeVisible();
  expect(server.calls.map(({ name }) => name)).not.toContain('joinClass');
});
