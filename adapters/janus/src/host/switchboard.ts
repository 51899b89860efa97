import { randomUUID } from 'node:crypto';
import type { FeedSource } from '@icc/domain';
import type { Guest } from '@icc/ports';
import Janode, { type Session } from 'janode';
import type { Picture, Signal } from '../signals';
import { createLines, type Line } from './lines';
import { tracksIn } from './read-signal';

async function choose({ handle, videoMid: mid }: Line, picture: Picture) {
  if (mid === undefined) return;
  const stream = { mid, send: picture !== 'none', substream: picture === 'full' ? 1 : 0 };
  await (await handle).configure({ streams: [stream] });
}

async function start(line: Line, sdp: string, picture: Picture) {
  await choose(line, picture);
  await (await line.handle).start({ jsep: { type: 'answer', sdp } });
}

/** Turns a guest's signals into VideoRoom requests. The device names neither room nor request. */
export function createSwitchboard(session: Session, { roomName: room, onFeeds }: Guest) {
  const lines = createLines(session, onFeeds);
  let permitted: readonly FeedSource[] = [];

  async function publish(number: number, source: FeedSource, sdp: string) {
    if (!permitted.includes(source) || lines.sending().some((line) => line.source === source)) {
      throw new Error('This guest may not send that.');
    }
    const line = lines.open(number, source);
    const feed = { id: randomUUID(), source, hasVideo: tracksIn(sdp).includes('video') };
    const handle = await line.handle;
    handle.once(Janode.EVENT.HANDLE_WEBRTCUP, () => {
      line.feed = feed;
      lines.announce();
    });
    const jsep = { type: 'offer', sdp, rid_order: 'lmh' } as const;
    return (await handle.joinConfigurePublisher({ room, feed: feed.id, jsep })).jsep.sdp;
  }

  async function subscribe(line: Line, feed: string) {
    const subscriber = { room, streams: [{ feed }], autoupdate: false };
    const { jsep, streams } = await (await line.handle).joinSubscriber(subscriber);
    line.videoMid = streams.find(({ type }) => type === 'video')?.mid;
    return jsep.sdp;
  }

  return {
    /** Resolves to Janus's session description, where the signal calls for one. */
    answer(signal: Exclude<Signal, { kind: 'relays' }>): Promise<string | void> {
      switch (signal.kind) {
        case 'publish':
          return publish(signal.line, signal.source, signal.sdp);
        case 'subscribe':
          return subscribe(lines.open(signal.line), signal.feedId);
        case 'start':
          return start(lines.get(signal.line), signal.sdp, signal.picture);
        case 'choose':
          return choose(lines.get(signal.line), signal.picture);
        case 'close':
          return lines.close(signal.line);
      }
    },

    async permit(sources: readonly FeedSource[]) {
      permitted = sources;
      const forbidden = lines.sending().filter(({ source }) => !sources.includes(source));
      await Promise.all(forbidden.map(({ number }) => lines.close(number)));
    },
  };
}
