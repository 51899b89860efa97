import { FEED_SOURCES, integer, oneOf, parse, record, text, uuid, variants } from '@icc/domain';
import type { FeedSource } from '@icc/domain';
import { PICTURES, type Signal } from '../signals';

const line = integer(0, 2 ** 31);
const sdp = text(32_000);
const picture = oneOf(PICTURES);

const signalSchema = variants<Signal>({
  relays: record({ kind: oneOf(['relays']) }),
  publish: record({ kind: oneOf(['publish']), line, source: oneOf(FEED_SOURCES), sdp }),
  subscribe: record({ kind: oneOf(['subscribe']), line, feedId: uuid() }),
  start: record({ kind: oneOf(['start']), line, sdp, picture }),
  choose: record({ kind: oneOf(['choose']), line, picture }),
  close: record({ kind: oneOf(['close']), line }),
});

export const tracksIn = (offer: string) =>
  Array.from(offer.matchAll(/^\s*m=(\S*)/gim), ([, kind]) => kind);

const MAY_CARRY: Record<FeedSource, string[]> = {
  camera: ['audio', 'video', 'audio video'],
  screen: ['video'],
  voice: ['audio'],
};

export function readSignal(message: unknown): Signal {
  const parsed = parse(signalSchema, message);
  if (!parsed.ok) throw new Error('That is not a signal.');

  const signal = parsed.value;
  if (signal.kind !== 'publish') return signal;
  if (MAY_CARRY[signal.source].includes(tracksIn(signal.sdp).sort().join(' '))) return signal;
  throw new Error(`A ${signal.source} feed may not carry those tracks.`);
}
