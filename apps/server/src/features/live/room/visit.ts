import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { dismissalOf, type Dismissal, type FromRoom } from '@icc/api';
import type { Feed } from '@icc/domain';
import type { LiveRoomHost, Seat } from '@icc/ports';
import type { Services } from '../../../platform/services';
import { announceRoom } from '../sessions';
import { arrive, depart, saveFeeds } from './presence';
import type { Rooms } from './rooms';
import { checkTicket } from './tickets';
import type { View } from './views';

interface Line {
  send: (message: FromRoom) => void;
  hangUp: () => void;
}

/** One connection's stay in a room. Whatever fails ends it, and the device makes another. */
export function createVisit(services: Services, host: LiveRoomHost, rooms: Rooms, line: Line) {
  const { db, log } = services;
  const connectionId = randomUUID();
  const warn = (err: unknown) => log.warn({ err }, 'A connection to a live room failed');
  const undoings: (() => unknown)[] = [];
  let steps = Promise.resolve();
  let ending: Promise<unknown> | undefined;
  let seat: Seat | undefined;
  let shown: Exclude<View, Dismissal> | undefined;

  /** Cuts the media off without waiting for the device, which may never agree to close. */
  function end(why?: Dismissal | null) {
    if (ending) return ending;
    ending = steps.then(() =>
      Promise.all(undoings.map((undo) => Promise.resolve().then(undo).catch(warn))),
    );
    if (why) line.send({ kind: 'dismissed', why });
    line.hangUp();
    return ending;
  }

  /** One at a time, so that an older permission or list of feeds never lands on a newer. */
  function inTurn(step: () => Promise<void>) {
    steps = steps
      .then(() => (ending ? undefined : step()))
      .catch((error: unknown) => {
        const why = dismissalOf(error);
        if (!why) warn(error);
        void end(why);
      });
  }

  async function show(view: NonNullable<typeof shown>) {
    const { snapshot, board } = view;
    if (!isDeepStrictEqual(snapshot.maySend, shown?.snapshot.maySend ?? [])) {
      await seat?.permit(snapshot.maySend);
    }
    if (!shown || board?.id !== shown.board?.id) line.send({ kind: 'board', board });
    if (!isDeepStrictEqual(snapshot, shown?.snapshot)) line.send({ kind: 'snapshot', snapshot });
    shown = view;
  }

  async function enter(sealed: string) {
    if (seat) return;
    const { ticket, roomName } = await checkTicket(services, sealed);
    const announce = () => announceRoom(services, ticket.sessionId);
    const onFeeds = (feeds: Feed[]) =>
      inTurn(() => saveFeeds(db, connectionId, feeds).then(announce));

    seat = await host.admit({ roomName, id: connectionId, onFeeds, onLost: () => void end() });
    undoings.push(() => seat?.leave());
    await arrive(db, connectionId, ticket);
    undoings.push(
      () => depart(db, connectionId).then(announce),
      rooms.watch({
        connectionId,
        ticket,
        show: (view) => (typeof view === 'string' ? void end(view) : inTurn(() => show(view))),
      }),
    );
    announce();
  }

  return {
    end,
    hasEntered: () => shown !== undefined,
    enter: (ticket: string) => inTurn(() => enter(ticket)),

    signal(id: number, message: unknown) {
      if (!shown || ending) return void end('notOpen');
      seat?.signal(message).then(
        (answer) => line.send({ kind: 'answer', id, isRefused: false, message: answer }),
        () => line.send({ kind: 'answer', id, isRefused: true }),
      );
    },
  };
}

export type Visit = ReturnType<typeof createVisit>;
