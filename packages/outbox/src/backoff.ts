const FIRST_DELAY_MS = 1_000;
const LONGEST_DELAY_MS = 60_000;

/** A timer whose delay doubles each time that it is set, until it is reset. */
export function createBackoff(onDue: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delay = FIRST_DELAY_MS;

  function fire() {
    timer = undefined;
    delay = Math.min(delay * 2, LONGEST_DELAY_MS);
    onDue();
  }

  return {
    set() {
      // Spread out, so that a whole class doesn't return to a recovering server at once.
      timer ??= setTimeout(fire, delay * (0.5 + Math.random() / 2));
    },

    reset() {
      clearTimeout(timer);
      timer = undefined;
      delay = FIRST_DELAY_MS;
    },
  };
}
