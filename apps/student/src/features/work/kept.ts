import { oneAtATime } from '@icc/outbox';
import { createStore } from 'zustand';
import type { Store } from '../../device/store';

interface KeptState<T> {
  values: Record<string, T | undefined>;
  isLoaded: boolean;
  /** The device refused the last write, so some values are in memory alone. */
  isUnsaved: boolean;
}

/** Values that a screen reads and changes at once, while they are written to the device behind it. */
export function createKept<T>(store: Store<T>) {
  const state = createStore<KeptState<T>>(() => ({
    values: {},
    isLoaded: false,
    isUnsaved: false,
  }));
  const unwritten = new Set<string>();
  const get = (key: string) => state.getState().values[key];
  const inTurn = oneAtATime();
  const succeeds = (work: () => Promise<void>) =>
    inTurn(work).then(
      () => true,
      () => false,
    );

  async function write() {
    for (const key of [...unwritten]) {
      const value = get(key);
      await (value === undefined ? store.remove(key) : store.set(key, value));
      if (get(key) === value) unwritten.delete(key);
    }
  }

  async function read() {
    const values: KeptState<T>['values'] = {};
    for (const key of await store.keys()) values[key] = await store.get(key);
    for (const key of unwritten) values[key] = get(key);
    state.setState({ values });
  }

  return {
    state,
    get,

    /** Undefined removes the value. Resolves to whether the device now has the change. */
    async set(key: string, value: T | undefined): Promise<boolean> {
      unwritten.add(key);
      state.setState(({ values }) => ({ values: { ...values, [key]: value } }));
      const isWritten = await succeeds(write);
      state.setState({ isUnsaved: !isWritten });
      return isWritten;
    },

    /** Shows a new value only once the device has it, and leaves an existing one alone. */
    async add(key: string, value: T) {
      const isWritten = await succeeds(async () => {
        await write();
        if ((await store.get(key)) === undefined) await store.set(key, value);
        await read();
      });
      if (!isWritten) throw new Error('The device could not store the value.');
    },

    /** Takes in what an earlier run, or another tab, has written. False if it could not be read. */
    async load(): Promise<boolean> {
      const isRead = await succeeds(read);
      state.setState({ isLoaded: true });
      return isRead;
    },
  };
}

export type Kept<T> = ReturnType<typeof createKept<T>>;
