import { restoreClock, steadyNow } from './steady-clock';

jest.useFakeTimers();
beforeEach(restoreClock);

const setClockBy = (ms) => jest.setSystemTime(Date.now() + ms);

test('setting the clock back while the app runs regains no time', () => {
  const start = steadyNow();
  jest.advanceTimersByTime(40_000);
  setClockBy(-3_600_000);
  jest.advanceTimersByTime(5_000);
  expect(steadyNow() - start).toBe(45_000);
});

test('setting it back while the app is closed regains none of the time already used', async () => {
  const start = steadyNow();
  jest.advanceTimersByTime(40_000);
  steadyNow();
  setClockBy(-40_000);
  await restoreClock();
  expect(steadyNow() - start).toBe(40_000);
});

test('time during which the phone slept counts', () => {
  const start = steadyNow();
  setClockBy(600_000);
  expect(steadyNow() - start).toBe(600_000);
});
