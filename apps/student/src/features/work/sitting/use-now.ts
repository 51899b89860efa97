import { useEffect, useState } from 'react';

/** The time, read again each second. Nothing counts ticks, since a sleeping phone drops them. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1_000);
    return () => clearInterval(timer);
  }, []);
  return now;
}
