import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { audio } from './mocks/expo-audio';

/** Lets fake time pass, and whatever it sets off finish. */
export const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(name: string, role = 'button', scope = screen) {
  fireEvent.press(scope.getByRole(role, { name }));
  await pass();
}

/** Lets the newest sound load, and gives its player. */
export async function loadSound() {
  const player = audio.players.at(-1);
  await act(async () => player.load());
  return player;
}

function announce(state: string) {
  const { calls, results } = AppState.addEventListener.mock;
  calls.forEach(([, listener], index) => {
    if (results[index].value.remove.mock.calls.length === 0) listener(state);
  });
}

/** The native side pauses and resumes by itself, and only then tells the app. */
export async function leaveAppFor(ms: number) {
  const devices = () => [...audio.players, ...audio.recorders];
  await act(async () => {
    devices().forEach((device) => device.interrupt());
    announce('background');
  });
  await pass(ms);
  await act(async () => {
    devices().forEach((device) => device.resumeUnasked());
    announce('active');
  });
}
