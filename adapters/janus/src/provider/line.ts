import type { Ask } from '../signals';
import { healthBetween, NOTHING_YET, readCounts, type Health } from './health';

/** Seconds of silence that are borne. Janus reports on a connected line every second. */
const PATIENCE = { connecting: 8, connected: 3 };

export type Negotiate = (peer: RTCPeerConnection, line: number, ask: Ask) => Promise<void>;

interface Dialling {
  number: number;
  ask: Ask;
  relays: Promise<RTCIceServer[] | undefined>;
  negotiate: Negotiate;
  onConnected: () => void;
}

/** One peer connection. It sends no candidates, since Janus answers to wherever it is called from. */
export function openLine({ number, ask, relays, negotiate, onConnected }: Dialling) {
  let peer: RTCPeerConnection | undefined;
  let stage: 'negotiating' | 'open' | 'over' = 'negotiating';
  let counts = NOTHING_YET;
  let patience = PATIENCE.connecting;
  let silentSeconds = 0;

  const askWhileOpen: Ask = (signal) =>
    stage === 'over' ? Promise.reject(new Error('The line is closed.')) : ask(signal);

  async function dial(iceServers: RTCIceServer[] | undefined) {
    if (stage === 'over') return;
    peer = new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
    peer.addEventListener('connectionstatechange', () => {
      if (peer?.connectionState !== 'connected') return;
      patience = PATIENCE.connected;
      onConnected();
    });
    await negotiate(peer, number, askWhileOpen);
    if (stage === 'negotiating') stage = 'open';
  }

  relays.then(dial).catch(() => (stage = 'over'));

  return {
    async check(): Promise<Health> {
      if (stage === 'over') return 'dead';
      // The room watches over the socket, on which a negotiation waits.
      if (!peer || stage === 'negotiating') return 'silent';
      const before = counts;
      counts = await peer.getStats().then(readCounts, () => before);
      const health = healthBetween(before, counts);
      silentSeconds = health === 'silent' ? silentSeconds + 1 : 0;
      return silentSeconds < patience ? health : 'dead';
    },

    close() {
      stage = 'over';
      peer?.close();
      // If this can't be sent, the socket has closed, which closes every line.
      ask({ kind: 'close', line: number }).catch(() => undefined);
    },
  };
}

export type Line = ReturnType<typeof openLine>;
