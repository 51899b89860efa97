import type { Block } from '@icc/domain';
import type { Services } from '../../../platform/services';
import { renew } from './presence';
import { readRoom } from './state';
import type { Ticket } from './tickets';
import { viewsOf, type View } from './views';

const RENEW_MS = 5_000;

export interface Watcher {
  connectionId: string;
  ticket: Ticket;
  show: (view: View) => void;
}

interface Room {
  watchers: Set<Watcher>;
  board: Block | null;
  isStale: boolean;
  isReading: boolean;
}

/** Keeps this process's connections up with their rooms, whose state is in PostgreSQL alone. */
export function watchRooms({ db, bus, log }: Services) {
  const rooms = new Map<string, Room>();
  const everyone = () => [...rooms.values()].flatMap(({ watchers }) => [...watchers]);
  const warn = (err: unknown) => log.warn({ err }, 'A live room could not be brought up to date');

  async function catchUp(sessionId: string, room: Room) {
    room.isReading = true;
    try {
      while (room.isStale) {
        room.isStale = false;
        // Whoever arrives during this read may be missing from it, and waits for the next.
        const watchers = [...room.watchers];
        const state = await readRoom(db, sessionId, room.board);
        room.board = state?.board ?? null;
        const viewOf = viewsOf(state);
        for (const { ticket, connectionId, show } of watchers) {
          show(viewOf(ticket.userId, connectionId));
        }
      }
    } finally {
      room.isReading = false;
    }
  }

  function refresh(sessionId: string) {
    const room = rooms.get(sessionId);
    if (!room) return;
    room.isStale = true;
    if (!room.isReading) catchUp(sessionId, room).catch(warn);
  }

  bus.subscribe((notice) => {
    if (notice.type === 'room') refresh(notice.liveSessionId);
    if (notice.type === 'changed' && notice.change.topic === 'classes') {
      const concerned = everyone().filter(({ ticket }) => notice.userIds.includes(ticket.userId));
      concerned.forEach(({ ticket }) => refresh(ticket.sessionId));
    }
    if (notice.type === 'sessionEnded') {
      const signedOut = everyone().filter(({ ticket }) => ticket.signInId === notice.sessionId);
      signedOut.forEach(({ show }) => show('notOpen'));
    }
  });

  // Reading again also covers a lost notice, and people whose process has died.
  const renewal = setInterval(() => {
    const ids = everyone().map(({ connectionId }) => connectionId);
    if (ids.length > 0) renew(db, ids).then(() => [...rooms.keys()].forEach(refresh), warn);
  }, RENEW_MS);

  return {
    /** Shows the room now and at each change, until the returned function is called. */
    watch(watcher: Watcher) {
      const { sessionId } = watcher.ticket;
      const empty: Room = { watchers: new Set(), board: null, isStale: false, isReading: false };
      const room = rooms.get(sessionId) ?? empty;
      rooms.set(sessionId, room);
      room.watchers.add(watcher);
      refresh(sessionId);

      return () => {
        room.watchers.delete(watcher);
        if (room.watchers.size === 0) rooms.delete(sessionId);
      };
    },
    close: () => clearInterval(renewal),
  };
}

export type Rooms = ReturnType<typeof watchRooms>;
