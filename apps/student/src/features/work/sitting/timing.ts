import { steadyNow } from '../../../device/steady-clock';

const MINUTE_MS = 60_000;

/** The server's time comes in whole seconds, and takes a few more to arrive. */
const SLACK_MS = 10_000;

export interface Timing {
  /** By the steady clock. */
  startedAt: number;
  /** Null for an untimed sitting. */
  minutes: number | null;
  /** That clock's lag behind the server's, once it has been known during the sitting. */
  lag?: number;
}

export function timeLeft({ startedAt, minutes }: Timing, now: number): number {
  if (minutes === null) return Infinity;
  return Math.max(minutes * MINUTE_MS - Math.max(now - startedAt, 0), 0);
}

/** What the lag has grown by is time that the device's clock hid. Null where nothing changes. */
export function retimed<T extends Timing>(timing: T, lag: number | null): T | null {
  if (timing.minutes === null || lag === null) return null;
  if (timing.lag === undefined) return { ...timing, lag };
  const hidden = lag - timing.lag;
  return hidden > SLACK_MS ? { ...timing, lag, startedAt: timing.startedAt - hidden } : null;
}

/** By the device's clock. A test that ran out with the app closed was finished at its deadline. */
export function finishTime({ startedAt, minutes }: Timing): number {
  const deadline = startedAt + (minutes ?? Infinity) * MINUTE_MS;
  return Math.max(Date.now() - Math.max(steadyNow() - deadline, 0), 0);
}
