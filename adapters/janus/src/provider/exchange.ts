import type { Ask } from '../signals';
import { openLine, type Line, type Negotiate } from './line';

interface Channel {
  line: Line;
  isStalled: boolean;
  redial: () => Line;
}

/** Keeps a line open for each feed. One that dies is never mended, only replaced. */
export function createExchange(ask: Ask, onReconnecting: (isReconnecting: boolean) => void) {
  const channels = new Set<Channel>();
  // This fails only with the socket, and the call is over then.
  const relays = ask({ kind: 'relays' }).then(
    ({ iceServers }) => iceServers,
    () => [],
  );
  let dialled = 0;
  let wasStalled = false;

  function report() {
    const isStalled = [...channels].some((channel) => channel.isStalled);
    if (isStalled !== wasStalled) onReconnecting((wasStalled = isStalled));
  }

  async function check(channel: Channel) {
    const { line } = channel;
    const health = await line.check();
    if (health === 'dead' && channels.has(channel) && line === channel.line) {
      line.close();
      channel.line = channel.redial();
      channel.isStalled = true;
      report();
    }
    return health;
  }

  return {
    /** Until the returned function is called. */
    keep(negotiate: Negotiate) {
      function onConnected() {
        channel.isStalled = false;
        report();
      }
      const redial = () => openLine({ number: ++dialled, ask, relays, negotiate, onConnected });
      const channel: Channel = { line: redial(), isStalled: false, redial };
      channels.add(channel);

      return () => {
        channels.delete(channel);
        channel.line.close();
        report();
      };
    },

    /** To be called each second. */
    check: () => Promise.all([...channels].map(check)),
  };
}

export type Exchange = ReturnType<typeof createExchange>;
