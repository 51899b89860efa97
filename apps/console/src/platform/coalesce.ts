/** Runs at once. Items that come during a run, or the rest after it, share the next run. */
export function coalesce<T>(run: (items: T[]) => Promise<unknown>, restMs: number) {
  const waiting = new Set<T>();
  let isBusy = false;

  async function drain() {
    isBusy = true;
    while (waiting.size > 0) {
      const items = [...waiting];
      waiting.clear();
      await Promise.allSettled([run(items), new Promise((done) => setTimeout(done, restMs))]);
    }
    isBusy = false;
  }

  return (item: T) => {
    waiting.add(item);
    if (!isBusy) void drain();
  };
}
