import ReconnectingSocket from 'partysocket/ws';
import {
  SOCKET_UNAUTHORIZED,
  type Change,
  type ClientMessage,
  type ServerMessage,
} from '../events';
import { SOCKET_PATH } from '../protocol';
import type { Session } from './session';

const HEARTBEAT_MS = 20_000;

export interface ChangeListener {
  /** Changes made while the socket was down are not replayed, so fetch everything again. */
  onConnect: (isReconnection: boolean) => void;
  onChange: (change: Change) => void;
}

/** Keeps a socket open until the returned function is called. */
export function listen(serverUrl: string, session: Session, listener: ChangeListener): () => void {
  const socket = new ReconnectingSocket(serverUrl.replace(/^http/, 'ws') + SOCKET_PATH, [], {
    connectionTimeout: HEARTBEAT_MS,
    maxEnqueuedMessages: 0,
  });
  const send = (message: ClientMessage) => socket.send(JSON.stringify(message));
  let offered: string | undefined;
  let refused: string | undefined;
  let hasConnected = false;
  let isAnswering = true;

  async function greet() {
    offered = await session.accessToken(refused);
    send({ type: 'hello', accessToken: offered });
  }

  socket.addEventListener('open', () => {
    isAnswering = true;
    // The server closes a socket that never greets it, and the next connection tries again.
    greet().catch(() => undefined);
  });

  socket.addEventListener('close', ({ code }) => {
    if (code === SOCKET_UNAUTHORIZED) refused = offered;
  });

  socket.addEventListener('message', ({ data }) => {
    isAnswering = true;
    const message = JSON.parse(String(data)) as ServerMessage;
    if (message.type === 'changed') listener.onChange(message.change);
    if (message.type === 'ready') {
      listener.onConnect(hasConnected);
      hasConnected = true;
    }
  });

  // A dropped network stalls a socket without closing it.
  const heartbeat = setInterval(() => {
    if (socket.readyState !== socket.OPEN) return;
    if (!isAnswering) return socket.reconnect();
    isAnswering = false;
    send({ type: 'ping' });
  }, HEARTBEAT_MS);

  return () => {
    clearInterval(heartbeat);
    socket.close();
  };
}
