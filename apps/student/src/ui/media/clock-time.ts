/** As `3:07`, or `1:03:07` from an hour on. */
export function clockTime(ms: number): string {
  const seconds = Math.floor(ms / 1000);
  const minutes = Math.floor(seconds / 60);
  const pad = (count: number) => String(count % 60).padStart(2, '0');
  const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${pad(minutes)}`;
  return `${lead}:${pad(seconds)}`;
}

/** A sound shorter than a second still isn't `0:00` long. */
export const clockLength = (durationMs: number): string => clockTime(Math.max(durationMs, 1000));
