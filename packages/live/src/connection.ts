import { dismissalOf, ROOM_PATH, type Dismissal, type FromRoom, type ToRoom } from '@icc/api';

/**
 * A request sent into a cut network hangs for seconds after it is mended. The first to be answered
 * is used, so a network that is merely slow loses nothing.
 */
const ASK_AGAIN_MS = 1_500;

export interface Door {
  serverUrl: string;
  fetchTicket: (signal: AbortSignal) => Promise<{ ticket: string }>;
}

interface Listener {
  onMessage: (message: FromRoom) => void;
  /** Null for a drop, which is worth another try. */
  onClosed: (why: Dismissal | null) => void;
}

interface Asker {
  resolve: (answer: unknown) => void;
  reject: (error: Error) => void;
}

/** One try at being in a room, with a ticket of its own. Once closed, it reports nothing more. */
export function connect({ serverUrl, fetchTicket }: Door, listener: Listener) {
  const closing = new AbortController();
  const askers = new Map<number, Asker>();
  let asked = 0;
  let socket: WebSocket | undefined;

  const send = (message: ToRoom) => socket?.send(JSON.stringify(message));
  const closedError = () => new Error('The connection to the room has closed.');

  function close() {
    closing.abort();
    clearInterval(asking);
    socket?.close();
    askers.forEach(({ reject }) => reject(closedError()));
  }

  function finish(why: Dismissal | null) {
    if (closing.signal.aborted) return;
    close();
    listener.onClosed(why);
  }

  function receive(message: FromRoom) {
    if (closing.signal.aborted) return;
    if (message.kind === 'dismissed') return finish(message.why);
    if (message.kind === 'answer') {
      const asker = askers.get(message.id);
      askers.delete(message.id);
      if (message.isRefused) asker?.reject(new Error('The room refused a signal.'));
      else asker?.resolve(message.message);
    }
    listener.onMessage(message);
  }

  function open({ ticket }: { ticket: string }) {
    if (socket || closing.signal.aborted) return;
    clearInterval(asking);
    socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + ROOM_PATH);
    socket.onopen = () => send({ kind: 'enter', ticket });
    socket.onmessage = ({ data }) => receive(JSON.parse(String(data)) as FromRoom);
    socket.onclose = socket.onerror = () => finish(null);
  }

  function askForTicket() {
    fetchTicket(closing.signal).then(open, (error: unknown) => {
      if (!socket) finish(dismissalOf(error));
    });
  }

  const asking = setInterval(askForTicket, ASK_AGAIN_MS);
  askForTicket();

  return {
    close,
    signal: (message: unknown) =>
      new Promise<unknown>((resolve, reject) => {
        if (closing.signal.aborted) return reject(closedError());
        askers.set(++asked, { resolve, reject });
        send({ kind: 'signal', id: asked, message });
      }),
  };
}

export type Connection = ReturnType<typeof connect>;
