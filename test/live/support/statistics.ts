import { expect } from '@playwright/test';

/** Runs in each page before the app does. It only watches. */
export function watchPage() {
  const page = globalThis;
  page.peers = [];
  page.RTCPeerConnection = class extends page.RTCPeerConnection {
    constructor(configuration) {
      super(configuration);
      page.peers.push(this);
    }
  };
  page.lastAt = {};
  for (const type of ['pointerup', 'loadeddata']) {
    page.document.addEventListener(type, () => (page.lastAt[type] = Date.now()), true);
  }
}

/** WebRTC's own statistics for the tracks of a page's open connections. */
export const tracksOf = (page, type = 'inbound-rtp') =>
  page.evaluate(async (type) => {
    const reports = globalThis.peers.map(async (peer, index) => {
      if (peer.connectionState === 'closed') return [];
      const entries = [...(await peer.getStats()).values()];
      return entries
        .filter((entry) => entry.type === type)
        .map((entry) => ({ ...entry, id: `${index} ${entry.id}` }));
    });
    return (await Promise.all(reports)).flat();
  }, type);

/** Returns a way to ask by how much a counter has grown since now, on each track of a kind. */
export async function countFromNow(page, kind, counter) {
  const before = new Map((await tracksOf(page)).map((track) => [track.id, track[counter]]));
  return async () =>
    (await tracksOf(page))
      .filter((track) => track.kind === kind)
      .map((track) => (track[counter] ?? 0) - (before.get(track.id) ?? 0));
}

async function expectGrowth(page, kind, counter, least, tracks) {
  const growth = await countFromNow(page, kind, counter);
  await expect
    .poll(async () => (await growth()).filter((amount) => amount >= least).length, {
      message: `${kind} tracks whose ${counter} grows`,
      intervals: [100],
    })
    .toBeGreaterThanOrEqual(tracks);
}

export const sees = (page, { pictures = 1, frames = 10 } = {}) =>
  expectGrowth(page, 'video', 'framesDecoded', frames, pictures);

/** Energy is counted as sound is played, and silence has none. */
export const hears = (page, { voices = 1 } = {}) =>
  expectGrowth(page, 'audio', 'totalAudioEnergy', 0.001, voices);

export const follows = (page) => Promise.all([sees(page), hears(page)]);

/** Waits for two seconds on end in which exactly this many tracks bring anything. */
export const receivesOnly = (page, kind, tracks) =>
  expect(async () => {
    const growth = await countFromNow(page, kind, 'bytesReceived');
    await page.waitForTimeout(2_000);
    expect((await growth()).filter((bytes) => bytes > 0)).toHaveLength(tracks);
  }).toPass({ timeout: 45_000 });

export const printTime = (what, milliseconds) =>
  console.log(`    ${what}: ${(milliseconds / 1000).toFixed(2)} s`);

export async function timeNextFrame(what, page) {
  const start = Date.now();
  await sees(page, { frames: 1 });
  printTime(what, Date.now() - start);
}
