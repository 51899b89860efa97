import { useEffect, useState } from 'react';

/** The time, read again at intervals. Nothing counts ticks, since a sleeping phone drops them. */
export function useNow(everyMs = 1_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
