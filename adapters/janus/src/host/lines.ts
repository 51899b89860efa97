import type { Feed, FeedSource } from '@icc/domain';
import Janode, { type Session } from 'janode';
import VideoRoom, { type VideoRoomHandle } from 'janode/plugins/videoroom';

/** Each costs Janus a thread and a port. A student needs two for each teacher, and two more. */
const MOST_LINES = 16;

export interface Line {
  handle: Promise<VideoRoomHandle>;
  /** Of a line on which the guest sends. It has a feed once it has connected. */
  source?: FeedSource;
  feed?: Feed;
  /** Of a line on which the guest receives a picture. */
  videoMid?: string;
}

/** One guest's Janus handles, by the numbers that their device gave them. */
export function createLines(session: Session, onFeeds: (feeds: Feed[]) => void) {
  const lines = new Map<number, Line>();
  const announce = () => onFeeds([...lines.values()].flatMap(({ feed }) => feed ?? []));

  async function close(number: number) {
    const line = lines.get(number);
    if (!line) return;
    lines.delete(number);
    if (line.feed) announce();
    await (await line.handle).detach();
  }

  return {
    announce,
    close,

    /** A line counts at once, so that one still being set up can be cut off like any other. */
    open(number: number, source?: FeedSource) {
      if (lines.has(number) || lines.size >= MOST_LINES) throw new Error('That line is not free.');
      const onHangUp = () => void Promise.allSettled([close(number)]);
      const handle = session
        .attach(VideoRoom)
        .then((attached) => attached.once(Janode.EVENT.HANDLE_HANGUP, onHangUp));
      const line: Line = { handle, source };
      lines.set(number, line);
      return line;
    },

    get(number: number) {
      const line = lines.get(number);
      if (!line) throw new Error('That line is closed.');
      return line;
    },

    sending: () => [...lines].flatMap(([number, { source }]) => (source ? { number, source } : [])),
  };
}
