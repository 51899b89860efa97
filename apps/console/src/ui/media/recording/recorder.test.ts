import { beforeEach, expect, test, vi } from 'vitest';
import { createRecorder } from './recorder';

const microphone = vi.hoisted(() => ({ level: vi.fn(), close: vi.fn() }));
vi.mock('./microphone', () => ({ openMicrophone: async () => microphone }));

let recorders;

/** jsdom has none. Each take is its recorder's number. */
class NumberedRecorder {
  number = recorders.push(this);
  start() {
    this.state = 'recording';
  }
  stop() {
    if (this.state === 'recording') this.ondataavailable?.({ data: this.number });
    this.state = 'inactive';
  }
}

beforeEach(() => {
  recorders = [];
  microphone.close.mockClear();
  microphone.level.mockReturnValue(0.5);
  vi.stubGlobal('MediaRecorder', NumberedRecorder).useFakeTimers();
  return () => vi.unstubAllGlobals().useRealTimers();
});

async function recordForASecond() {
  const store = createRecorder();
  const onTake = vi.fn();
  store.getState().start(onTake);
  await vi.advanceTimersByTimeAsync(1_000);
  return { recorder: store.getState, onTake };
}

test('takes made one after another each go to their own place, on one microphone', async () => {
  const { recorder, onTake } = await recordForASecond();
  const onNextTake = vi.fn();
  recorder().start(onNextTake);
  recorder().stop();

  expect(onTake).toHaveBeenCalledExactlyOnceWith(1);
  expect(onNextTake).toHaveBeenCalledExactlyOnceWith(2);
  expect(microphone.close).toHaveBeenCalledOnce();
});

test('a discarded take goes nowhere', async () => {
  const { recorder, onTake } = await recordForASecond();
  recorder().discard();

  expect(onTake).not.toHaveBeenCalled();
  expect(microphone.close).toHaveBeenCalledOnce();
});

test('an unplugged microphone ends the recording and keeps the take', async () => {
  const { recorder, onTake } = await recordForASecond();
  recorders[0].stop();
  await vi.advanceTimersByTimeAsync(1_000);

  expect(onTake).toHaveBeenCalledOnce();
  expect(recorder().recording).toBeNull();
});

test('a silent take is kept, with a warning', async () => {
  microphone.level.mockReturnValue(0);
  const { recorder, onTake } = await recordForASecond();
  recorder().stop();

  expect(onTake).toHaveBeenCalledOnce();
  expect(recorder().problem).toBe('silent');
});

test('a microphone that is allowed after the teacher has left is closed unused', async () => {
  const { start, stop } = createRecorder().getState();
  start(vi.fn());
  stop();
  await vi.advanceTimersByTimeAsync(1_000);

  expect(recorders).toEqual([]);
  expect(microphone.close).toHaveBeenCalledOnce();
});
