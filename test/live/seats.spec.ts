import { randomUUID } from 'node:crypto';
import { janusHost } from '@icc/janus/host';
import { expect, test as base } from './support/fixtures';
import { receivesOnly, watchPage } from './support/statistics';

// The apps hang up when they are told to. These bare peer connections never do, which shows what
// the server enforces by itself.

const test = base.extend({
  async page({ page }, provide) {
    await page.evaluate(watchPage);
    await provide(page);
  },

  async admit({ janus }, provide) {
    const seats = [];
    const ownRoom = randomUUID();
    await provide(async (roomName = ownRoom) => {
      const guest = { roomName, id: randomUUID(), feeds: [], onLost() {} };
      guest.onFeeds = (feeds) => (guest.feeds = feeds);
      seats.push(await janusHost(janus.gateway).admit(guest));
      return Object.assign(guest, seats.at(-1));
    });
    await Promise.all(seats.map((seat) => seat.leave()));
  },
});

async function speak(page, guest, line = 1) {
  const peer = await page.evaluateHandle(async () => {
    const { AudioContext, RTCPeerConnection } = globalThis;
    const tone = new AudioContext().createOscillator();
    const { stream } = tone.connect(tone.context.createMediaStreamDestination());
    tone.start();
    const peer = new RTCPeerConnection();
    peer.addTrack(stream.getTracks()[0]);
    await peer.setLocalDescription();
    return peer;
  });
  const offer = await peer.evaluate((peer) => peer.localDescription.sdp);
  const { sdp } = await guest.signal({ kind: 'publish', line, source: 'voice', sdp: offer });
  await peer.evaluate((peer, sdp) => peer.setRemoteDescription({ type: 'answer', sdp }), sdp);
  await expect.poll(() => guest.feeds).toMatchObject([{ source: 'voice', hasVideo: false }]);
  return guest.feeds[0].id;
}

async function listen(page, guest, feedId, line = 1) {
  const offer = await guest.signal({ kind: 'subscribe', line, feedId });
  const sdp = await page.evaluate(async ({ sdp }) => {
    const peer = new globalThis.RTCPeerConnection();
    await peer.setRemoteDescription({ type: 'offer', sdp });
    await peer.setLocalDescription();
    return peer.localDescription.sdp;
  }, offer);
  await guest.signal({ kind: 'start', line, sdp, picture: 'none' });
}

async function conversation(page, admit) {
  const [speaker, listener] = [await admit(), await admit()];
  await speaker.permit(['voice']);
  const feedId = await speak(page, speaker);
  await listen(page, listener, feedId);
  await receivesOnly(page, 'audio', 1);
  return { speaker, listener, feedId };
}

test('a device that goes on sending is cut off with the floor', async ({ page, admit }) => {
  const { speaker } = await conversation(page, admit);
  await speaker.permit([]);

  expect(speaker.feeds).toEqual([]);
  await receivesOnly(page, 'audio', 0);
  await expect(speak(page, speaker, 2)).rejects.toThrow('may not send');
});

test('a device that goes on listening is cut off with its seat', async ({ page, admit }) => {
  const { listener } = await conversation(page, admit);
  await listener.leave();
  await receivesOnly(page, 'audio', 0);
});

test('a seat receives only from its room, on a bounded number of lines', async ({
  page,
  admit,
}) => {
  const { listener, feedId } = await conversation(page, admit);
  await expect(listen(page, await admit(randomUUID()), feedId)).rejects.toThrow('No such feed');

  const subscribe = (line) => listener.signal({ kind: 'subscribe', line, feedId });
  for (let line = 2; line <= 16; line++) await subscribe(line);
  await expect(subscribe(17)).rejects.toThrow('not free');
  await listener.signal({ kind: 'close', line: 2 });
  await subscribe(17);
});

test('Janus refuses a server with the wrong secret', async ({ janus }) => {
  const host = janusHost({ ...janus.gateway, secret: 'mistyped' });
  await expect(host.closeRoom('any')).rejects.toThrow('403');
});
