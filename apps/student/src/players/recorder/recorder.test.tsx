import { kinds, LIMITS } from '@icc/domain';
import { act, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { audio } from '../../../test/mocks/expo-audio';
import { contents, disk, drive } from '../../../test/mocks/expo-file-system';
import { leaveAppFor, loadSound, pass, press } from '../../../test/phone';
import { renderUi } from '../../../test/render';
import { clearUnfinishedRecordings } from '../../device/audio/microphone';
import { createLibrary } from '../../features/media/library';
import { openStudent } from '../../offline';
import { findCopy } from '../../offline/media/shelves';
import { MediaProvider, SoundButton, stopMedia } from '../../ui/media';
import { Recorder } from './recorder';

jest.useFakeTimers();

const takePath = ({ recording }, student = 'amina') =>
  `file:///document/media/${student}/takes/${recording.mediaId}/file.aac`;

const libraryOf = (studentId) => ({
  ...createLibrary(openStudent({ api: {} }, studentId)),
  locate: async (id) => (await findCopy(studentId, id)) ?? 'https://school.example/model',
});

async function setUp() {
  /** The last that was saved of each take. */
  const answers = [];
  function Exercise() {
    const [answer, setAnswer] = useState(null);
    function onChange(next) {
      if (answers.at(-1)?.recording.mediaId === next.recording.mediaId) answers.pop();
      answers.push({ ...next, bytesOnDisk: disk.get(takePath(next)) });
      setAnswer(next);
    }
    return <Recorder answer={answer} onChange={onChange} readOnly={false} />;
  }
  const screenOf = (studentId) => (
    <MediaProvider key={studentId} value={libraryOf(studentId)}>
      <SoundButton audio={{ mediaId: 'model', durationMs: 1000 }} />
      <Exercise />
    </MediaProvider>
  );
  await renderUi(screenOf('amina'));
  return { answers, switchTo: (studentId) => screen.rerender(screenOf(studentId)) };
}

async function recordFor(ms, button = 'Record') {
  await press(button);
  await pass(ms);
}

const isMicrophoneOn = () => audio.recorders.some(({ isReleased }) => !isReleased);

test('a take is mono AAC at 64 kbit/s, and is in the document folder before it is the answer', async () => {
  const { answers } = await setUp();
  expect(audio.recorders).toEqual([]);

  await recordFor(4_000);
  expect(screen.getByRole('timer')).toHaveTextContent('0:04 / 3:00');
  expect(screen.getByRole('meter', { name: 'Sound level' })).toHaveAccessibilityValue({ now: 40 });
  await press('Stop');

  expect(audio.recorders[0].options).toMatchObject({
    directory: 'document',
    numberOfChannels: 1,
    bitRate: 64_000,
    ...(Platform.OS === 'ios'
      ? { outputFormat: 'aac ' }
      : { outputFormat: 'aac_adts', audioEncoder: 'aac' }),
  });
  expect(answers).toMatchObject([{ recording: { durationMs: 4_000 }, bytesOnDisk: 32_000 }]);
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  expect(isMicrophoneOn()).toBe(false);
  expect(audio.mode.allowsRecording).toBe(false);
});

test('an app that is killed in mid-take has saved all but its last moments', async () => {
  const { answers } = await setUp();
  await recordFor(10_000);
  clearUnfinishedRecordings();
  expect(answers).toMatchObject([{ recording: { durationMs: 9_000 } }]);
  expect([...disk]).toEqual([[takePath(answers[0]), 72_000]]);
});

test('a take is played with an index to seek by, or as it is on a full disk', async () => {
  const { answers } = await setUp();
  await recordFor(3_000);
  await press('Stop');
  contents.set(takePath(answers[0]), readFileSync('../../test/fixtures/tones-adts.aac'));
  await press('Play');
  const { uri } = await loadSound();
  expect([uri, Buffer.from(contents.get(uri)).includes('moov')]).toEqual([
    'file:///cache/playing.m4a',
    true,
  ]);

  await press('Pause');
  expect([...disk.keys()]).toEqual([takePath(answers[0])]);

  drive.isFull = true;
  await press('Play');
  expect((await loadSound()).uri).toBe(takePath(answers[0]));
});

test('a take whose file could not be finished is reported, and the earlier one stands', async () => {
  const { answers } = await setUp();
  await recordFor(2_000);
  await press('Stop');
  audio.canFinish = false;
  await recordFor(1_000, 'Record again');
  await press('Stop');

  expect(screen.getByText(/The microphone didn't work/)).toBeOnTheScreen();
  expect(answers).toHaveLength(1);
  expect(disk.has(takePath(answers[0]))).toBe(true);
});

test('recording again replaces the answer and removes the earlier take', async () => {
  const { answers } = await setUp();
  await recordFor(1_000);
  await press('Stop');
  await recordFor(2_000, 'Record again');
  await press('Stop');
  expect([...disk.keys()]).toEqual([takePath(answers[1])]);
});

test('recording stops by itself at three minutes, with an answer that the server takes', async () => {
  const { answers } = await setUp();
  await recordFor(LIMITS.recordingMs + 5_000);
  expect(answers).toMatchObject([{ recording: { durationMs: 180_000 }, bytesOnDisk: 1_440_000 }]);
  expect(kinds.recitation.answer.isValidSync(answers[0])).toBe(true);
  expect(screen.getByText(/stops at 3 minutes/)).toBeOnTheScreen();
});

describe.each([
  ['leaving the app', () => leaveAppFor(20_000)],
  ['a call', async () => audio.recorders[0].interrupt()],
  ['playing a sound', () => press('Listen')],
  ['leaving the screen', async () => screen.unmount()],
  ['switching to a sibling', async ({ switchTo }) => switchTo('bilal')],
])('%s', (_, interrupt) => {
  test('stops the recording and keeps the take for the child who made it', async () => {
    const exercise = await setUp();
    await recordFor(3_000);
    await interrupt(exercise);
    await pass(5_000);
    expect(exercise.answers).toMatchObject([
      { recording: { durationMs: 3_000 }, bytesOnDisk: 24_000 },
    ]);
    expect(isMicrophoneOn()).toBe(false);
  });
});

test("when a test's time runs out, the take is the answer before the test is sent", async () => {
  const { answers } = await setUp();
  await recordFor(3_000);
  expect(await act(() => stopMedia().then(() => answers.length))).toBe(1);
});

test('a permission prompt left open holds up nothing, and a late yes records nothing', async () => {
  let allow;
  audio.prompt = () => new Promise((resolve) => (allow = resolve));
  const { answers } = await setUp();
  await press('Record');
  await act(stopMedia);
  allow('granted');
  await pass(2_000);
  expect([answers, [...disk], isMicrophoneOn()]).toEqual([[], [], false]);
});

test('starting to record silences the model, and the recording goes on', async () => {
  await setUp();
  await press('Listen');
  const model = await loadSound();
  await recordFor(2_000);
  expect(model.status.playing).toBe(false);
  expect(audio.recorders[0].isRecording).toBe(true);
});

test.each([
  [/too short/, 200, -20],
  [/No sound was heard/, 5_000, -160],
])(
  'an empty take is refused with %s, and the earlier one stands',
  async (message, ms, decibels) => {
    const { answers } = await setUp();
    await recordFor(1_000);
    await press('Stop');
    audio.decibels = decibels;
    await recordFor(ms, 'Record again');
    await press('Stop');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect([...disk.keys()]).toEqual(answers.map((answer) => takePath(answer)));
    expect(answers).toHaveLength(1);
  },
);

test('a refused microphone is explained, with a settings link, and works once allowed', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  audio.prompt = async () => 'denied';
  await setUp();
  await press('Record');
  expect(screen.getByText(/so that your teacher can hear you/)).toBeOnTheScreen();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);

  audio.permission = 'granted';
  await press('Record');
  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});

test('a microphone that another app holds is reported, and let go', async () => {
  audio.isBusy = true;
  await setUp();
  await press('Record');
  expect(screen.getByText(/End any call/)).toBeOnTheScreen();
  expect(isMicrophoneOn()).toBe(false);
});

test('on a full disk a take is not called saved, and can be saved once there is room', async () => {
  const { answers } = await setUp();
  drive.isFull = true;
  await recordFor(2_000);
  await press('Stop');
  expect(screen.getByText(/isn't saved yet/)).toBeOnTheScreen();
  expect(answers).toEqual([]);

  drive.isFull = false;
  await press('Save again');
  expect(answers).toMatchObject([{ recording: { durationMs: 2_000 }, bytesOnDisk: 16_000 }]);
});
