import { ROOM_BEAT_MS, ROOM_PATH, type FromRoom, type ToRoom } from '@icc/api';
import { integer, oneOf, parse, record, text, variants } from '@icc/domain';
import type { FastifyInstance } from 'fastify';
import { mixed } from 'yup';
import type { Services } from '../../../platform/services';
import { watchRooms } from './rooms';
import { createVisit, type Visit } from './visit';

/** A phone in the background runs no script, but still answers the protocol's own pings. */
const BEATS_BEFORE_PING = 4;
const BEATS_BEFORE_GIVING_UP = 12;

const messageSchema = variants<ToRoom>({
  enter: record({ kind: oneOf(['enter']), ticket: text(1_000) }),
  signal: record({ kind: oneOf(['signal']), id: integer(0, 2 ** 31), message: mixed().nullable() }),
});

function read(data: Buffer): ToRoom | null {
  try {
    const message = parse(messageSchema, JSON.parse(data.toString()));
    return message.ok ? message.value : null;
  } catch {
    return null;
  }
}

export function serveRooms(app: FastifyInstance, services: Services) {
  const host = services.liveRooms;
  if (!host) return;
  const rooms = watchRooms(services);
  const visits = new Set<Visit>();

  app.addHook('onClose', async () => {
    rooms.close();
    await Promise.all([...visits].map((visit) => visit.end()));
  });

  app.get(ROOM_PATH, { websocket: true }, (socket) => {
    const send = (message: FromRoom) => socket.send(JSON.stringify(message));
    const visit = createVisit(services, host, rooms, { send, hangUp: () => socket.close() });
    visits.add(visit);

    let silentBeats = 0;
    const heartbeat = setInterval(() => {
      silentBeats += 1;
      if (silentBeats > BEATS_BEFORE_GIVING_UP) return socket.terminate();
      if (!visit.hasEntered()) return;
      if (silentBeats > BEATS_BEFORE_PING) socket.ping();
      send({ kind: 'beat' });
    }, ROOM_BEAT_MS);

    socket.on('pong', () => (silentBeats = 0));
    socket.on('message', (data: Buffer) => {
      const message = read(data);
      if (!message) void visit.end();
      else if (message.kind === 'enter') visit.enter(message.ticket);
      else visit.signal(message.id, message.message);
    });
    socket.once('close', () => {
      clearInterval(heartbeat);
      void visit.end().then(() => visits.delete(visit));
    });
  });
}
