import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { launchApp, rememberAccount } from '../../../test/app';
import { maryam, repliesFor, tokensFor } from '../../../test/family';
import { refuse, scriptServer } from '../../../test/server';

const press = async (name, role = 'button') => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};
const type = async (label, text) => {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
};

async function signIn() {
  await type('Email address', ' maryam@example.org ');
  await type('Password', 'olive tree 7');
  await press('Sign in');
}

test('signing in opens Home, and keeps the refresh token in secure storage', async () => {
  const server = scriptServer(repliesFor());
  await launchApp('/welcome/sign-in');
  await signIn();

  expect(await screen.findByText('First steps in Arabic')).toBeVisible();
  expect(server.calls[0].input).toMatchObject({ email: 'maryam@example.org', delivery: 'body' });
  expect(await SecureStore.getItemAsync('refresh-token')).toBe('refresh-maryam');
});

test('an unreachable server says that sign-in is unavailable, and keeps what was typed', async () => {
  scriptServer().isReachable = false;
  await launchApp('/welcome/sign-in');
  await signIn();

  expect(await screen.findByText('Sign-in unavailable, try again')).toBeVisible();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('olive tree 7');
});

test('sign-up shows each refusal beside its own field, and then succeeds', async () => {
  const server = scriptServer({
    ...repliesFor([]),
    requestCode: () => ({}),
    signUp: refuse('WRONG_CODE'),
  });
  await launchApp('/welcome/sign-up');
  await type('Email address', 'maryam@example.org');
  await press('Send the code');

  await type('Six-digit code', '١٢٣٤٥٦');
  await type("Student's name", 'Maryam');
  await type('Password', 'short');
  await press('Create my account');
  expect(screen.getByLabelText('Password')).toHaveProp(
    'accessibilityHint',
    'Use 8 to 128 characters.',
  );

  await type('Password', 'olive tree 7');
  await press('Create my account');
  expect(await screen.findByHintText('That code is wrong or has expired.')).toHaveDisplayValue(
    '١٢٣٤٥٦',
  );

  server.handlers.signUp = () => tokensFor(maryam);
  await press('Create my account');
  expect(await screen.findByRole('button', { name: 'Enter a class code' })).toBeVisible();
});

test('a cold start with no network opens Home from the device, and signs nobody out', async () => {
  const server = scriptServer(repliesFor());
  await rememberAccount();
  const firstRun = await launchApp();
  await screen.findByText('First steps in Arabic');
  firstRun.unmount();

  server.isReachable = false;
  await launchApp();
  expect(await screen.findByText('offline')).toBeVisible();
  expect(screen.getByText('First steps in Arabic')).toBeVisible();
});

test('a refused session leads back to Welcome, which says why', async () => {
  scriptServer({ refresh: refuse('SESSION_ENDED') });
  await rememberAccount();
  const app = await launchApp('/progress');

  expect(await screen.findByText(/You were signed out/)).toBeVisible();
  expect(app.getPathname()).toBe('/welcome');
});

test('choosing Arabic in Profile tells the server and turns the interface', async () => {
  const server = scriptServer({
    ...repliesFor(),
    updateProfile: ({ language }) => tokensFor({ ...maryam, language }),
  });
  await rememberAccount();
  await launchApp('/profile');
  await press('العربية', 'radio');

  await waitFor(() => expect(screen.getByRole('tab', { name: 'حسابي' })).toBeSelected());
  expect(server.calls.at(-1).input).toEqual({
    userId: 'maryam',
    displayName: 'Maryam',
    language: 'ar',
  });
});
