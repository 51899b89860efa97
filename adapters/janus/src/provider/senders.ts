import { FEED_SOURCES, type FeedSource } from '@icc/domain';
import type { Exchange } from './exchange';
import type { Negotiate } from './line';

const FULL_HEIGHT = 360;

/** The camera goes in two sizes, smaller first, and each viewer asks Janus for one of them. */
function encodingsOf(source: FeedSource, track: MediaStreamTrack): RTCRtpEncodingParameters[] {
  if (source === 'screen') return [{ maxBitrate: 500_000 }];
  const { height = FULL_HEIGHT } = track.getSettings();
  const scale = Math.max(1, Math.floor(height / FULL_HEIGHT));
  return [
    { rid: 'l', scaleResolutionDownBy: scale * 2, maxBitrate: 120_000 },
    { rid: 'm', scaleResolutionDownBy: scale, maxBitrate: 550_000 },
  ];
}

const publishing =
  (source: FeedSource, stream: MediaStream): Negotiate =>
  async (peer, line, ask) => {
    for (const track of stream.getTracks()) {
      const layers = track.kind === 'video' && { sendEncodings: encodingsOf(source, track) };
      peer.addTransceiver(track, { direction: 'sendonly', streams: [stream], ...layers });
    }
    const offer = await peer.createOffer();
    await peer.setLocalDescription(offer);
    const { sdp } = await ask({ kind: 'publish', line, source, sdp: offer.sdp ?? '' });
    await peer.setRemoteDescription({ type: 'answer', sdp });
  };

export function createSenders(exchange: Exchange) {
  const senders = new Map<FeedSource, { stream: MediaStream; stop: () => void }>();

  function send(streams: Partial<Record<FeedSource, MediaStream | null>>) {
    for (const source of FEED_SOURCES) {
      const stream = streams[source];
      if (stream === senders.get(source)?.stream) continue;
      senders.get(source)?.stop();
      if (stream) senders.set(source, { stream, stop: exchange.keep(publishing(source, stream)) });
      else senders.delete(source);
    }
  }

  return { send, close: () => send({}) };
}
