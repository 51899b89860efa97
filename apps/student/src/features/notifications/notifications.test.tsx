import { expoNotifications } from '@icc/expo-notifications';
import * as Expo from 'expo-notifications';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { launchApp, rememberAccount } from '../../../test/app';
import { maryam, repliesFor, tokensFor } from '../../../test/family';
import { scriptServer } from '../../../test/server';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getExpoPushTokenAsync: async () => ({ data: 'this-phone' }),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const id = (digit) => `00000000-0000-4000-8000-00000000000${digit}`;
const student = { ...maryam, id: id(1) };
const settle = () => act(() => jest.advanceTimersByTimeAsync(0));
const toggle = () => screen.getByLabelText('Notify this device');
const toldTo = ({ calls }) =>
  calls.filter(({ name }) => name === 'setPushToken').map(({ input }) => input);

async function launch(url, { granted = false, canAskAgain = true, tapped = null } = {}) {
  Expo.getPermissionsAsync.mockImplementation(async () => ({ granted, canAskAgain }));
  Expo.requestPermissionsAsync.mockReset().mockImplementation(async () => (granted = true));
  Expo.getLastNotificationResponse.mockReturnValue(
    tapped && { notification: { request: { content: { data: tapped } } } },
  );
  const server = scriptServer({
    ...repliesFor(),
    refresh: () => tokensFor(student),
    thread: () => ({ messages: [], hasOlder: false }),
    setPushToken: () => ({ isAvailable: true }),
  });
  await rememberAccount(student);
  const app = await launchApp(url, { notifications: expoNotifications('project') });
  await settle();
  return { server, app };
}

test("the system's question waits until the student has said yes to ours", async () => {
  const { server } = await launch('/');
  expect(Expo.requestPermissionsAsync).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Notify me' }));
  await settle();
  expect(toldTo(server)).toMatchObject([{ token: 'this-phone', isOn: true }]);
  expect(screen.queryByRole('button', { name: 'Notify me' })).toBeNull();
});

test('the switch shows off only once the server has been told', async () => {
  const { server } = await launch('/profile', { granted: true });
  server.isReachable = false;
  fireEvent(toggle(), 'valueChange', false);
  await settle();
  expect(toggle()).toHaveProp(Platform.OS === 'ios' ? 'value' : 'on', true);

  server.isReachable = true;
  fireEvent(toggle(), 'valueChange', false);
  await settle();
  expect(toggle()).toHaveProp(Platform.OS === 'ios' ? 'value' : 'on', false);
  expect(toldTo(server).map(({ isOn }) => isOn)).toEqual([true, false]);
});

test('a refusal in the system settings is explained, with a way there', async () => {
  await launch('/profile', { canAskAgain: false });
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('the tap that starts the app opens its screen', async () => {
  const tapped = { kind: 'reply', studentId: student.id, classId: id(2), subjectId: id(2) };
  const { app } = await launch('/', { tapped });
  expect(app.getPathname()).toBe(`/classes/${id(2)}/messages`);
});

test("a tap on another account's notification opens only Home", async () => {
  const tapped = { kind: 'reply', studentId: id(9), classId: id(2), subjectId: id(2) };
  const { app } = await launch('/', { tapped });
  expect(app.getPathname()).toBe('/');
});
