import { randomUUID } from 'node:crypto';
import { FEED_SOURCES, flag, list, oneOf, parse, record } from '@icc/domain';
import type { Feed, FeedSource } from '@icc/domain';
import type { Guest, LiveRoomHost, Seat } from '@icc/ports';

/** Its one signal lists all that a device would be sending. */
const signalSchema = list(record({ source: oneOf(FEED_SOURCES), hasVideo: flag() }), 3);

function seatFor({ onFeeds }: Guest): Seat {
  let permitted: readonly FeedSource[] = [];
  let feeds: Feed[] = [];
  const isPermitted = ({ source }: Pick<Feed, 'source'>) => permitted.includes(source);
  const send = (next: Feed[]) => Promise.resolve(onFeeds((feeds = next)));

  return {
    signal(message) {
      const offer = parse(signalSchema, message);
      return offer.ok && offer.value.every(isPermitted)
        ? send(offer.value.map((feed) => ({ ...feed, id: randomUUID() })))
        : Promise.reject(new Error('This guest may not send that.'));
    },
    permit(sources) {
      permitted = sources;
      return send(feeds.filter(isPermitted));
    },
    leave: () => Promise.resolve(),
  };
}

/** Keeps track of who sends what, as a media server would, and carries no sound or picture. */
export const liveRoomHost: LiveRoomHost = {
  admit: (guest) => Promise.resolve(seatFor(guest)),
  closeRoom: () => Promise.resolve(),
};
