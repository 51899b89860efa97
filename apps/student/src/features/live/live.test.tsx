import { refusal } from '@icc/api';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { useKeepAwake } from 'expo-keep-awake';
import { lockAsync, unlockAsync } from 'expo-screen-orientation';
import { useEffect } from 'react';
import { Dimensions, StatusBar, Text } from 'react-native';
import { scriptProvider, scriptRoom } from '../../../../../packages/live/test/scripted-room';
import { launchApp, rememberAccount } from '../../../test/app';
import { repliesFor } from '../../../test/family';
import { audio } from '../../../test/mocks/expo-audio';
import { scriptServer } from '../../../test/server';
import { setAudioMode } from '../../device/audio/audio-mode';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-screen-orientation', () => ({
  OrientationLock: { LANDSCAPE: 'landscape' },
  lockAsync: jest.fn(async () => undefined),
  unlockAsync: jest.fn(async () => undefined),
}));

const session = { title: 'Madd', startsAt: '2090-03-25T09:00:00.000Z', minutes: 45 };
const liveSessions = [
  { ...session, id: 'today', status: 'open' },
  { ...session, id: 'next', status: 'scheduled' },
];
const teaching = { teachers: ['Huda'], feeds: [{ id: '1', source: 'camera', hasVideo: true }] };

const wait = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await wait(10);
}

async function openHome() {
  const network = scriptRoom();
  const { provider, calls } = scriptProvider(() => <Text>The picture</Text>);
  const replies = repliesFor();
  const home = replies.home();
  globalThis.WebSocket = network.Socket;
  scriptServer({
    ...replies,
    home: () => ({ ...home, classes: [{ ...home.classes[0], liveSessions }] }),
    studentTicket: network.fetchTicket,
  });
  await rememberAccount();
  await launchApp('/', { loadLiveRooms: async () => provider });
  return { network, calls };
}

async function joinClass() {
  const scene = await openHome();
  await press('Join the live class');
  await screen.findByText('Live');
  return scene;
}

test("a coming class goes to the phone's own calendar", async () => {
  await openHome();
  await press(/^Add to calendar/);
  expect(createEventInCalendarAsync).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Madd', endDate: new Date('2090-03-25T09:45:00Z') }),
  );
});

test('a refused ticket shows "Class not open"', async () => {
  const { network } = await openHome();
  network.refusal = refusal('CLASS_NOT_OPEN');
  await press('Join the live class');
  expect(await screen.findByText('Class not open')).toBeOnTheScreen();
});

test('a long drop offers to rejoin, and a class that ended meanwhile says so', async () => {
  const { network } = await joinClass();
  expect(screen.getByText("Your teacher isn't here right now")).toBeOnTheScreen();
  network.become('silent');
  await wait(4_000);
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();

  await wait(60_000);
  network.refusal = refusal('CLASS_ENDED');
  network.become('up');
  await press('Rejoin');
  expect(await screen.findByText('Class ended')).toBeOnTheScreen();
});

test('the screen is held awake afresh once a drop has ended the call', async () => {
  const held = jest.fn();
  useKeepAwake.mockImplementation(function useHold() {
    useEffect(() => void held(), []);
  });
  const { network, calls } = await joinClass();
  held.mockClear();
  network.become('silent');
  await wait(10_000);
  expect(calls).toMatchObject([{ hasLeft: true }]);
  expect(held).toHaveBeenCalledTimes(1);
});

test('only the student opens their microphone, and a refusal leads to Settings', async () => {
  const { network, calls } = await joinClass();
  act(() => network.show({ maySend: ['voice'] }));
  expect(calls[0].plan.isSpeaking).toBe(false);
  await press('Speak');
  expect(calls[0].plan.isSpeaking).toBe(true);

  act(() => calls[0].link.onTrouble('microphoneRefused'));
  expect(screen.getByRole('button', { name: /settings/i })).toBeOnTheScreen();
});

test("a sound played during a class leaves the call's audio mode alone", async () => {
  await joinClass();
  await setAudioMode('playback');
  expect(audio.mode).toEqual({});

  screen.unmount();
  await setAudioMode('playback');
  expect(audio.mode).toMatchObject({ allowsRecording: false });
});

test('on its side the room keeps its call and the screen awake, and leaving gives both back', async () => {
  const { network, calls } = await joinClass();
  const upright = Dimensions.get('window');
  act(() => network.show(teaching));
  await press('Full screen');
  expect(lockAsync).toHaveBeenCalledWith('landscape');

  act(() => Dimensions.set({ window: { ...upright, width: 740, height: 360 } }));
  expect(screen.UNSAFE_getAllByType(StatusBar).at(-1).props.hidden).toBe(true);
  expect(screen.getByText('The picture')).toBeOnTheScreen();
  expect(useKeepAwake).toHaveBeenCalled();

  unlockAsync.mockClear();
  await press('Leave the live class');
  expect(calls).toMatchObject([{ hasLeft: true }]);
  expect(unlockAsync).toHaveBeenCalled();
  act(() => Dimensions.set({ window: upright }));
});
