import { act, renderRouter } from 'expo-router/testing-library';
import { join } from 'node:path';
import { usePreferences } from '../src/device/preferences';
import { openStore } from '../src/device/store';
import { SettingsContext } from '../src/settings';
import { maryam, tokensFor } from './family';
// Routes load in the middle of a test, too late for these to register their hooks.
import './mocks/expo-audio';
import './mocks/expo-file-system';
import './mocks/expo-video';

const settings = { serverUrl: 'https://school.test', consoleOrigin: 'https://school.test' };

/** Leaves the device as an earlier sign-in would have. */
export const rememberAccount = (user = maryam) =>
  openStore('device').set('account', { account: tokensFor(user).account, ending: null });

/** Starts the whole app cold, on whatever the device's storage holds. */
export async function launchApp(initialUrl = '/', providers = {}) {
  const value = { ...settings, ...providers };
  usePreferences.setState(usePreferences.getInitialState());
  const app = renderRouter(join(__dirname, '../src/app'), {
    initialUrl,
    wrapper: ({ children }) => <SettingsContext value={value}>{children}</SettingsContext>,
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return app;
}
