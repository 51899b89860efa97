import type { Picture } from '../signals';
import { createSpeaker } from './device';
import type { Exchange } from './exchange';

interface Listener {
  onStream: (stream: MediaStream) => void;
  onSoundChange: () => void;
}

/** Receives one feed, and plays its sound. */
export function createReceiver(exchange: Exchange, feedId: string, listener: Listener) {
  const speaker = createSpeaker(listener.onSoundChange);
  let picture: Picture = 'none';
  let tellJanus: (() => Promise<unknown>) | undefined;

  const stop = exchange.keep(async (peer, line, ask) => {
    peer.addEventListener('track', ({ track, streams: [stream] }) => {
      if (track.kind === 'audio') speaker.play(track);
      else if (stream) listener.onStream(stream);
    });
    const { sdp } = await ask({ kind: 'subscribe', line, feedId });
    await peer.setRemoteDescription({ type: 'offer', sdp });
    const answer = await peer.createAnswer();
    await peer.setLocalDescription(answer);
    tellJanus = () => ask({ kind: 'choose', line, picture });
    await ask({ kind: 'start', line, sdp: answer.sdp ?? '', picture });
  });

  return {
    speaker,
    choose(next: Picture) {
      if (next === picture) return;
      picture = next;
      // Only a dead line refuses, and the one that replaces it starts with this choice.
      tellJanus?.().catch(() => undefined);
    },
    close() {
      stop();
      speaker.stop();
    },
  };
}

export type Receiver = ReturnType<typeof createReceiver>;
