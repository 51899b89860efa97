import { UnreachableError } from '@icc/api';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { audio } from '../../../test/mocks/expo-audio';
import { leaveAppFor, loadSound, pass, press } from '../../../test/phone';
import { renderUi } from '../../../test/render';
import { AudioPlayer, MediaProvider, SoundButton } from '.';

jest.useFakeTimers();

const sound = (mediaId) => ({ mediaId, durationMs: 60_000 });
const slider = () => screen.getByRole('adjustable');
const audible = () => audio.players.filter(({ status }) => status.playing).map(({ uri }) => uri);
const reach = (player, currentTime) => act(async () => player.report({ currentTime }));

async function setUp(others = null, language = 'en') {
  const locate = jest.fn(async (id, failed) => (failed ? `${failed}+` : `https://x.example/${id}`));
  await renderUi(
    <MediaProvider value={{ locate }}>
      <AudioPlayer audio={sound('aya')} practice />
      {others}
    </MediaProvider>,
    { language },
  );
  return locate;
}

test('a paused sound holds no player, and plays on from where it was', async () => {
  await setUp();
  await press('Play');
  await reach(await loadSound(), 12);
  await press('Pause');
  expect(audio.players[0].isReleased).toBe(true);
  expect(slider()).toHaveAccessibilityValue({ text: '0:12 of 1:00' });

  await press('Play');
  expect((await loadSound()).status).toMatchObject({ playing: true, currentTime: 12 });
});

test('one sound plays at a time, and the other cells of a page are not drawn again', async () => {
  const onRender = jest.fn();
  await setUp(
    <>
      <SoundButton audio={sound('alif')} label="Alif" />
      <Profiler id="ba" onRender={onRender}>
        <SoundButton audio={sound('ba')} label="Ba" />
      </Profiler>
    </>,
  );
  expect(audio.players).toEqual([]);
  onRender.mockClear();

  await press('Play');
  await loadSound();
  await press('Alif');
  await loadSound();
  expect(audible()).toEqual(['https://x.example/alif']);
  expect(onRender).not.toHaveBeenCalled();
});

test('a sound that is given up while it loads never starts', async () => {
  await setUp();
  await press('Play');
  await press('Pause');
  await loadSound();
  expect(audible()).toEqual([]);
});

test('it repeats slowly when asked, and rewinds at the end otherwise', async () => {
  await setUp();
  await press('Repeat', 'switch');
  await press('Play');
  const first = await loadSound();
  await press('Slow', 'switch');
  await act(async () => first.finish());
  await pass(1_000);
  const second = await loadSound();
  expect([first.rate, second.rate, second.status.playing]).toEqual([0.75, 0.75, true]);

  await press('Repeat', 'switch');
  await act(async () => second.finish());
  await pass(1_000);
  expect(audio.players).toHaveLength(2);
  expect(slider()).toHaveAccessibilityValue({ now: 0 });
});

test('it stays paused after the app has been left, and stops with its screen', async () => {
  await setUp();
  await press('Play');
  await loadSound();
  await leaveAppFor(5_000);
  expect(audible()).toEqual([]);

  await press('Play');
  await loadSound();
  screen.unmount();
  expect(audible()).toEqual([]);
});

test.each([
  ['fails', (player) => act(async () => player.fail())],
  ['stalls', () => pass(31_000)],
])('a sound that %s part-way goes on from there with a fresh link', async (_, spoil) => {
  await setUp();
  await press('Play');
  const first = await loadSound();
  await reach(first, 40);
  await spoil(first);
  expect(await loadSound()).toMatchObject({
    uri: 'https://x.example/aya+',
    status: { playing: true, currentTime: 40 },
  });
});

test('a broken file is tried twice and then reported', async () => {
  await setUp();
  await press('Play');
  await act(async () => audio.players[0].fail());
  await act(async () => audio.players[1].fail());
  expect(audio.players).toHaveLength(2);
  expect(screen.getByText("This sound didn't play. Try again.")).toBeOnTheScreen();
});

test('offline, a sound that is not on the device says so until it plays', async () => {
  const locate = await setUp();
  locate.mockRejectedValueOnce(new UnreachableError());
  await press('Play');
  expect(screen.getByText('Connect to the internet to hear this.')).toBeOnTheScreen();
  await press('Play');
  expect(screen.queryByText(/Connect/)).toBeNull();
});

test.each([
  ['en', 15_000, 20_000],
  ['ar', 45_000, 40_000],
])('in %s, touch and arrow keys follow the bar', async (language, dragged, afterRightArrow) => {
  await setUp(null, language);
  fireEvent(slider(), 'layout', { nativeEvent: { layout: { width: 216 } } });
  await pass();
  await act(async () => fireGestureHandler(getByGestureTestId('seek'), [{ x: 100 }, { x: 58 }]));
  expect(slider()).toHaveAccessibilityValue({ now: dragged });

  fireEvent(slider(), 'keyDown', { nativeEvent: { key: 'ArrowRight' }, preventDefault: jest.fn() });
  expect(slider()).toHaveAccessibilityValue({ now: afterRightArrow });
});

test('a screen reader seeks both ways, even while the sound is loading', async () => {
  await setUp();
  await press('Play');
  for (const actionName of ['decrement', 'increment', 'increment', 'increment', 'decrement']) {
    fireEvent(slider(), 'accessibilityAction', { nativeEvent: { actionName } });
  }
  expect((await loadSound()).status).toMatchObject({ playing: true, currentTime: 10 });
});
