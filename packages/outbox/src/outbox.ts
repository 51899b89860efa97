import { createBackoff } from './backoff';
import { createLedger } from './ledger';
import type { Item, Label, OutboxOptions } from './types';

/** A durable queue of writes. Each is sent at least once, and none is ever discarded. */
export function createOutbox<Write extends object>(options: OutboxOptions<Write>) {
  const { storage, newId, send, classify, seriesOf, laneOf = () => 'main' } = options;
  const ledger = createLedger(storage);
  const backoff = createBackoff(tryAgain);
  const busyLanes = new Set<string>();
  /** Entries that failed and now wait for the backoff, while those behind them go on. */
  const resting = new Set<string>();
  let isRunning = false;

  function isNextInSeries(item: Item<Write>) {
    const series = seriesOf?.(item);
    const isInLine = (each: Item<Write>) =>
      each.status !== 'refused' && seriesOf?.(each) === series;
    return series === undefined || ledger.items().find(isInLine)?.id === item.id;
  }

  function sendWhatIsReady() {
    const unsent = new Set(ledger.items().map(({ id }) => id));
    // Entries that keep timing out would otherwise take every turn.
    const leastTriedFirst = [...ledger.items()].sort((a, b) => a.failures - b.failures);
    for (const item of leastTriedFirst) {
      const isReady =
        item.status === 'waiting' &&
        !resting.has(item.id) &&
        !item.after.some((id) => unsent.has(id)) &&
        isNextInSeries(item);
      if (isRunning && isReady && !busyLanes.has(laneOf(item))) void deliver(item);
    }
  }

  function tryAgain() {
    resting.clear();
    sendWhatIsReady();
  }

  async function deliver(item: Item<Write>) {
    const { id, failures } = item;
    busyLanes.add(laneOf(item));
    ledger.note(id, { status: 'sending' });
    try {
      const wasSentByAnotherTab = !(await storage.get(id));
      if (!wasSentByAnotherTab) await send(item);
      await ledger.remove(id);
      // The network works, so whatever is resting needn't sit out a long delay.
      backoff.reset();
    } catch (error) {
      const failure = classify(error);
      const status = failure === 'refused' ? failure : 'waiting';
      if (failure === 'signedOut') stop();
      if (failure === 'unanswered') resting.add(id);
      ledger.note(id, { status, failures: failures + 1 });
    }
    busyLanes.delete(laneOf(item));
    if (isRunning && resting.size > 0) backoff.set();
    sendWhatIsReady();
  }

  async function wake() {
    await ledger.load();
    backoff.reset();
    tryAgain();
  }

  function stop() {
    isRunning = false;
    backoff.reset();
  }

  return {
    items: ledger.items,
    subscribe: ledger.subscribe,
    /** Takes in whatever another tab has added or sent, and leaves the sending to that tab. */
    load: ledger.load,

    /**
     * Gives the entry's id once it is stored, and rejects if it could not be. Adding an id that is
     * already waiting changes nothing.
     */
    async add(
      write: Write,
      { id = newId(), after = [], createdAt = Date.now() }: Partial<Label> = {},
    ) {
      await ledger.add(write, { id, after, createdAt });
      sendWhatIsReady();
      return id;
    },

    /** Sends a refused or resting entry again, now. */
    retry(id: string) {
      const isRefused = ledger.items().some((item) => item.id === id && item.status === 'refused');
      if (isRefused) ledger.note(id, { status: 'waiting' });
      resting.delete(id);
      sendWhatIsReady();
    },

    /** Takes an entry out because its author says so. Those that waited for it go on. */
    async withdraw(id: string) {
      resting.delete(id);
      await ledger.remove(id);
      sendWhatIsReady();
    },

    /** Resolves when the stored entries have been read. */
    start() {
      isRunning = true;
      return wake();
    },

    /** For when the network or the app has come back: reads the storage, and sends at once. */
    wake,
    stop,
  };
}

export type Outbox<Write extends object> = ReturnType<typeof createOutbox<Write>>;
