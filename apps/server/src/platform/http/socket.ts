import { refusalOf, SOCKET_PATH, SOCKET_UNAUTHORIZED, type ServerMessage } from '@icc/api';
import { oneOf, parse, record, text } from '@icc/domain';
import type { WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { authenticate } from '../caller';
import type { Services } from '../services';

const GREETING_MS = 35_000;
/** Three missed heartbeats. */
const SILENCE_MS = 70_000;
const TRY_AGAIN = 1013;

const messageSchema = record({
  type: oneOf(['hello', 'ping']),
  accessToken: text(1_000).optional(),
});

const send = (socket: WebSocket, message: ServerMessage) => socket.send(JSON.stringify(message));

export function serveSocket(app: FastifyInstance, services: Services) {
  /** Each socket is filed under its session's id and under each of its users' ids. */
  const filed = new Map<string, Set<WebSocket>>();
  const socketsOf = (ids: string[]) => new Set(ids.flatMap((id) => [...(filed.get(id) ?? [])]));

  function file(socket: WebSocket, id: string) {
    const sockets = filed.get(id) ?? new Set();
    filed.set(id, sockets.add(socket));
    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) filed.delete(id);
    });
  }

  services.bus.subscribe((notice) => {
    if (notice.type === 'changed') {
      const { type, change } = notice;
      socketsOf(notice.userIds).forEach((socket) => send(socket, { type, change }));
    }
    if (notice.type === 'sessionEnded') {
      socketsOf([notice.sessionId]).forEach((socket) => socket.close(SOCKET_UNAUTHORIZED));
    }
    if (notice.type === 'interrupted') {
      socketsOf([...filed.keys()]).forEach((socket) => socket.close(TRY_AGAIN));
    }
  });

  app.get(SOCKET_PATH, { websocket: true }, (socket) => {
    let deadline = setTimeout(() => socket.terminate(), GREETING_MS);
    let hasGreeted = false;
    socket.setMaxListeners(0).once('close', () => clearTimeout(deadline));

    async function receive(data: Buffer) {
      const message = parse(messageSchema, JSON.parse(data.toString()));
      if (!message.ok) return socket.close(TRY_AGAIN);
      if (message.value.type === 'ping' || hasGreeted) {
        if (hasGreeted) deadline.refresh();
        return send(socket, { type: 'pong' });
      }

      hasGreeted = true;
      const { sessionId, userIds } = await authenticate(services, message.value.accessToken);
      if (socket.readyState !== socket.OPEN) return;
      [sessionId, ...userIds].forEach((id) => file(socket, id));
      clearTimeout(deadline);
      deadline = setTimeout(() => socket.terminate(), SILENCE_MS);
      send(socket, { type: 'ready' });
    }

    socket.on('message', (data: Buffer) => {
      receive(data).catch((error: unknown) =>
        socket.close(refusalOf(error) ? SOCKET_UNAUTHORIZED : TRY_AGAIN),
      );
    });
  });
}
