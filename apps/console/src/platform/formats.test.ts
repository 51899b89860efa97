import { afterEach, expect, test, vi } from 'vitest';
import { formatsFor } from './formats';

afterEach(() => void vi.useRealTimers());

test("a time names its year only when that isn't this year at the institute", () => {
  vi.setSystemTime('2027-01-09T12:00:00Z');
  const midnight = '2026-12-31T23:30:00Z';
  expect(formatsFor('en', 'Europe/London').dateTime(midnight)).toBe('31 December 2026 at 23:30');
  expect(formatsFor('en', 'Pacific/Auckland').dateTime(midnight)).toBe('1 January at 12:30');
});
