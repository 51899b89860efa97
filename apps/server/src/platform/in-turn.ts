import { setImmediate } from 'node:timers/promises';

const TURN_MS = 5;

let spentMs = 0;

/** A run of these, each awaited, gives way to other requests every few milliseconds. */
export async function inTurn<Result>(work: () => Result) {
  if (spentMs > TURN_MS) {
    spentMs = 0;
    await setImmediate();
  }
  const start = performance.now();
  const result = work();
  spentMs += performance.now() - start;
  return result;
}

export async function mapInTurn<Item, Result>(items: Item[], work: (item: Item) => Result) {
  const results: Result[] = [];
  for (const item of items) results.push(await inTurn(() => work(item)));
  return results;
}
