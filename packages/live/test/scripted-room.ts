import { ROOM_BEAT_MS } from '@icc/api';

const EMPTY = {
  roomName: 'room',
  feeds: [],
  maySend: [],
  teachers: [],
  handPlace: null,
  pointer: null,
  roster: [],
};

/** A room's server behind a network that is `up`, `silent` or `refusing`. It needs fake timers. */
export function scriptRoom() {
  const sockets = new Set();
  let state = 'up';
  let snapshot = EMPTY;
  let issued = 0;

  const network = {
    ticketsUsed: [],
    refusal: null,
    tell: (message) => sockets.forEach((socket) => socket.deliver(message)),
    show(changes) {
      snapshot = { ...snapshot, ...changes };
      network.tell({ kind: 'snapshot', snapshot });
    },
    become(next) {
      state = next;
      if (state === 'refusing') sockets.forEach((socket) => socket.onclose());
    },
    async fetchTicket() {
      if (state === 'silent') return new Promise(() => undefined);
      if (state === 'refusing') throw new TypeError('Network request failed');
      if (network.refusal) throw network.refusal;
      return { ticket: `ticket ${++issued}` };
    },
    Socket: class {
      opening = setTimeout(() => state === 'up' && this.onopen());
      deliver = (message) => state === 'up' && this.onmessage({ data: JSON.stringify(message) });

      send(text) {
        network.ticketsUsed.push(JSON.parse(text).ticket);
        sockets.add(this);
        this.beating = setInterval(() => this.deliver({ kind: 'beat' }), ROOM_BEAT_MS);
        this.deliver({ kind: 'snapshot', snapshot });
      }

      close() {
        sockets.delete(this);
        clearTimeout(this.opening);
        clearInterval(this.beating);
      }
    },
  };
  return network;
}

/** A provider that keeps its calls, each with its latest plan. */
export function scriptProvider(View = () => null) {
  const calls = [];
  function join(_roomName, link) {
    const call = { link, hasLeft: false };
    calls.push(call);
    return { View, update: (plan) => (call.plan = plan), leave: () => (call.hasLeft = true) };
  }
  return { calls, provider: { join } };
}
