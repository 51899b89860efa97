import { createStore } from 'zustand';
import { openStore } from './store';

/** A smaller step back is only the system keeping its clock in time. */
const DRIFT_MS = 1_000;
const SAVE_EVERY_MS = 3_000;

interface Reading {
  time: number;
  /** How far the device's clock has been set back in all. */
  offset: number;
}

const saved = openStore<Reading>('device');
let last = { time: 0, offset: 0, uptime: 0 };
let savedTime = 0;

/** How far the steady clock is behind the server's. Null until the server has been heard. */
export const clockLag = createStore<number | null>(() => null);

export const hearServerTime = (time: number) => clockLag.setState(time - steadyNow());

export async function restoreClock() {
  clockLag.setState(null);
  last = { time: 0, offset: 0, ...(await saved.get('clock')), uptime: performance.now() };
  savedTime = last.time;
}

/**
 * The time for timing tests, which never runs backwards. While the app runs, its uptime shows when
 * the device's clock was set back. Time hidden while it was closed shows only in `clockLag`.
 */
export function steadyNow(): number {
  const uptime = performance.now();
  const behind = last.time + (uptime - last.uptime) - (Date.now() + last.offset);
  const wasSetBack = behind > DRIFT_MS;
  const offset = last.offset + (wasSetBack ? Math.round(behind) : 0);
  const time = Date.now() + offset;
  last = { time, offset, uptime };

  if (wasSetBack || time - savedTime >= SAVE_EVERY_MS) {
    savedTime = time;
    // On a full disk it stays steady until the app closes.
    saved.set('clock', { time, offset }).catch(() => undefined);
  }
  return time;
}
