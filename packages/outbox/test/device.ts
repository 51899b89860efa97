import { createOutbox } from '../src';

/** One disk, on which tabs can be opened. A sender fails by throwing the name of its failure. */
export function createDevice(send) {
  const disk = new Map();
  const device = { disk, isFull: false, openTab };
  let lastId = 0;

  function openTab() {
    let isKilled = false;
    // A killed process finishes nothing that it had begun.
    const whileAlive =
      (work) =>
      async (...inputs) =>
        isKilled ? new Promise(() => undefined) : work(...inputs);

    const outbox = createOutbox({
      storage: {
        keys: whileAlive(() => [...disk.keys()].reverse()),
        get: whileAlive((id) => disk.get(id)),
        remove: whileAlive((id) => disk.delete(id)),
        set: whileAlive((id, entry) => {
          if (device.isFull) throw new Error('The disk is full.');
          disk.set(id, structuredClone(entry));
        }),
      },
      newId: () => `id-${++lastId}`,
      send: whileAlive(send),
      classify: (error) => error.message,
      laneOf: ({ lane = 'answers' }) => lane,
      seriesOf: ({ series }) => series,
    });

    function kill() {
      isKilled = true;
      outbox.stop();
    }

    return { ...outbox, kill };
  }

  return device;
}

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

export const delay = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
