import { useEffect, useState } from 'react';

const deviceNow = () => Date.now();

/** The time, read again at intervals. Nothing counts ticks, since a sleeping phone drops them. */
export function useNow(everyMs: number, clock = deviceNow): number {
  const [now, setNow] = useState(clock);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs, clock]);
  return now;
}
