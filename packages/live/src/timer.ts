/** A timeout that can be set again, and is never set twice. */
export function createTimer(onTime: () => void) {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  return {
    stop: () => clearTimeout(timeout),
    restart(milliseconds: number) {
      clearTimeout(timeout);
      timeout = setTimeout(onTime, milliseconds);
    },
  };
}
