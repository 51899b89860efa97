import { expect, test, vi } from 'vitest';
import { coalesce } from './coalesce';

vi.useFakeTimers();

test('the first change is fetched at once, and a flood after it shares one more fetch', async () => {
  const run = vi.fn(async () => undefined);
  const notify = coalesce(run, 1_000);
  for (let student = 0; student < 300; student++) notify('progress');
  notify('classes');
  expect(run.mock.calls).toEqual([[['progress']]]);

  await vi.runAllTimersAsync();
  expect(run.mock.calls).toEqual([[['progress']], [['progress', 'classes']]]);
});

test("a failed run doesn't stop the next", async () => {
  const run = vi.fn().mockRejectedValue(new Error('Offline'));
  const notify = coalesce(run, 1_000);
  notify('progress');
  await vi.runAllTimersAsync();
  notify('progress');
  expect(run).toHaveBeenCalledTimes(2);
});
