import { useEffect, useState } from 'react';
import { steadyNow } from '../../../device/steady-clock';

/** The time, read again at intervals. Nothing counts ticks, since a sleeping phone drops them. */
export function useNow(everyMs = 1_000): number {
  const [now, setNow] = useState(steadyNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(steadyNow()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
