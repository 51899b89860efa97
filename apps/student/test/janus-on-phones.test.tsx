import { janusProvider } from '@icc/janus/provider';
import { act, render, screen } from '@testing-library/react-native';
import InCallManager from 'react-native-incall-manager';
import { getUserMedia, MediaStream, peers } from './mocks/react-native-webrtc';

jest.mock('react-native-webrtc', () => jest.requireActual('./mocks/react-native-webrtc'));
jest.mock('react-native-incall-manager', () => ({ start: jest.fn(), stop: jest.fn() }));

const CAMERA = { id: 'teacher', source: 'camera', hasVideo: true };
const pass = (milliseconds = 0) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

let room, call;

async function plan(details) {
  const nothing = { feeds: [], isAudioOnly: false, isSpeaking: false, camera: null, screen: null };
  act(() => call.update({ ...nothing, ...details }));
  await pass();
}

const signals = (kind) => room.signal.mock.calls.flat().filter((signal) => signal.kind === kind);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  peers.length = 0;
  room = {
    signal: jest.fn(async () => ({ sdp: 'from Janus', iceServers: [{ urls: 'turn:relay' }] })),
    onReconnecting: jest.fn(),
    onTrouble: jest.fn(),
  };
  call = janusProvider.join('room', room);
});

afterEach(() => jest.useRealTimers());

test('the picture is drawn natively, with the loudspeaker held until the call ends', async () => {
  render(<call.View feed={CAMERA} fit="contain" />);
  await plan({ feeds: [CAMERA] });

  expect(screen.toJSON().props).toMatchObject({ streamURL: 'native-stream', objectFit: 'contain' });
  expect(peers[0].configuration.iceServers).toEqual([{ urls: 'turn:relay' }]);
  expect(InCallManager.start).toHaveBeenCalledWith({ media: 'video' });
  expect(InCallManager.stop).not.toHaveBeenCalled();

  act(call.leave);
  expect(InCallManager.stop).toHaveBeenCalled();
  expect(peers[0].connectionState).toBe('closed');
});

test('a line that falls silent is made again, with the same choice of picture', async () => {
  await plan({ feeds: [CAMERA], isAudioOnly: true });
  peers[0].connect();
  await pass(3_000);
  expect(room.onReconnecting.mock.calls).toEqual([[true]]);
  expect(peers.map((peer) => peer.connectionState)).toEqual(['closed', 'new']);
  expect(signals('start').map(({ picture }) => picture)).toEqual(['none', 'none']);

  peers[1].connect();
  expect(room.onReconnecting).toHaveBeenLastCalledWith(false);
});

test('heavy loss asks for the small picture, and then warns of a weak network', async () => {
  await plan({ feeds: [CAMERA] });
  let second = 0;
  peers[0].getStats = async () => [
    { type: 'candidate-pair', bytesReceived: ++second },
    { type: 'inbound-rtp', packetsReceived: 70 * second, packetsLost: 30 * second },
  ];

  await pass(3_000);
  expect(signals('choose')).toMatchObject([{ picture: 'small' }]);
  expect(room.onTrouble).not.toHaveBeenCalled();
  await pass(3_000);
  expect(room.onTrouble).toHaveBeenCalledWith('weakNetwork');
});

test('a refused microphone is reported, and asked for again only on a tap', async () => {
  getUserMedia.mockRejectedValueOnce(new Error('Permission denied.'));
  await plan({ isSpeaking: true });
  await pass(5_000);
  expect(room.onTrouble.mock.calls).toEqual([['microphoneRefused']]);
  expect(getUserMedia).toHaveBeenCalledTimes(1);

  call.retry();
  await pass();
  expect(room.onTrouble).toHaveBeenLastCalledWith(null);
  expect(signals('publish')).toMatchObject([{ source: 'voice' }]);
});

test('a microphone that opens after the turn has ended is released, and never sent', async () => {
  const stream = new MediaStream();
  getUserMedia.mockReturnValueOnce(new Promise((allow) => setTimeout(allow, 500, stream)));
  await plan({ isSpeaking: true });
  await plan({ isSpeaking: false });
  await pass(500);

  expect(stream.release).toHaveBeenCalled();
  expect(signals('publish')).toEqual([]);
});
