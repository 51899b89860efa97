import { UnreachableError } from '@icc/api';
import { act, screen } from '@testing-library/react-native';
import { videoPlayers } from '../../../test/mocks/expo-video';
import { loadSound, press } from '../../../test/phone';
import { renderUi } from '../../../test/render';
import { MediaProvider, SoundButton, VideoPlayer } from '.';

jest.useFakeTimers();

const become = (status) => act(async () => videoPlayers.at(-1).become(status));

async function watchUntil(seconds) {
  const locate = jest.fn(async () => 'first-link');
  await renderUi(
    <MediaProvider value={{ locate }}>
      <VideoPlayer video={{ mediaId: 'wudu', width: 1280, height: 720, durationMs: 3_725_000 }} />
      <SoundButton audio={{ mediaId: 'alif', durationMs: 800 }} />
    </MediaProvider>,
  );
  expect(screen.getByText('1:02:05')).toBeOnTheScreen();
  expect(videoPlayers).toEqual([]);
  await press('Play the video');
  await become('readyToPlay');
  const [video] = videoPlayers;
  video.currentTime = seconds;
  return { video, locate };
}

test('a sound pauses the video, and resuming the video stops the sound', async () => {
  const { video } = await watchUntil(5);
  await press('Listen');
  const sound = await loadSound();
  expect([video.playing, sound.status.playing]).toEqual([false, true]);
  await act(async () => video.play());
  expect([video.playing, sound.status.playing]).toEqual([true, false]);
});

test.each(['error', 'loading'])(
  'an expired link that shows as %s is renewed in place',
  async (status) => {
    const { video, locate } = await watchUntil(1_500);
    locate.mockResolvedValue('second-link');
    await become(status);
    await become('readyToPlay');
    expect(video).toMatchObject({ source: 'second-link', currentTime: 1_500, playing: true });
  },
);

test('ordinary buffering reloads nothing', async () => {
  const { video } = await watchUntil(30);
  await become('loading');
  expect(video.currentTime).toBe(30);
});

test('a paused video stays paused when its link is renewed', async () => {
  const { video, locate } = await watchUntil(30);
  video.pause();
  locate.mockResolvedValue('second-link');
  await become('error');
  await become('readyToPlay');
  expect(video).toMatchObject({ source: 'second-link', currentTime: 30, playing: false });
});

test('losing the network says so, and the video later goes on from the same place', async () => {
  const { locate } = await watchUntil(90);
  locate.mockRejectedValueOnce(new UnreachableError());
  await become('error');
  expect(screen.getByText('Connect to the internet to watch this.')).toBeOnTheScreen();

  await press('Play the video');
  await become('readyToPlay');
  expect(videoPlayers[1]).toMatchObject({ currentTime: 90, playing: true });
});

test('a video that fails twice in one place is reported', async () => {
  await watchUntil(90);
  await become('error');
  await become('error');
  expect(screen.getByText("This video didn't play. Try again.")).toBeOnTheScreen();
});
