import { expect, onTestFinished, test, vi } from 'vitest';
import { keepRunning } from './keep-running';

function newRunner() {
  let end;
  const promise = new Promise((resolve) => (end = resolve));
  return { promise, giveUp: end, stop: vi.fn(async () => end()) };
}

test('a runner that gives up is replaced once the database is back, and a stopped one is not', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const [first, second] = [newRunner(), newRunner()];
  const start = vi
    .fn()
    .mockResolvedValueOnce(first)
    .mockRejectedValueOnce(new Error('Still away'))
    .mockResolvedValueOnce(second);
  const jobs = await keepRunning(start, { warn: () => undefined });

  first.giveUp();
  await vi.runAllTimersAsync();
  await jobs.stop();
  await vi.runAllTimersAsync();

  expect(start).toHaveBeenCalledTimes(3);
  expect(second.stop).toHaveBeenCalledOnce();
});
