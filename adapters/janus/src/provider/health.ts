const BEARABLE_LOSS = 0.1;

export type Health = 'good' | 'poor' | 'silent' | 'dead';

/** `pulse` grows with anything at all from Janus, so a muted or still feed has one too. */
export const NOTHING_YET = { pulse: 0, received: 0, lost: 0, pleas: 0 };
type Counts = typeof NOTHING_YET;

type Entry = Partial<RTCIceCandidatePairStats & RTCInboundRtpStreamStats>;

export function readCounts(report: RTCStatsReport): Counts {
  const counts = { ...NOTHING_YET };
  report.forEach((entry: Entry) => {
    if (entry.type === 'candidate-pair') {
      counts.pulse += (entry.bytesReceived ?? 0) + (entry.responsesReceived ?? 0);
    }
    if (entry.type === 'inbound-rtp') {
      counts.received += entry.packetsReceived ?? 0;
      counts.lost += entry.packetsLost ?? 0;
      // A decoder pleads for a whole picture when it is stuck, which is no fault before its first.
      if (entry.framesDecoded) counts.pleas += entry.pliCount ?? 0;
    }
  });
  return counts;
}

export function healthBetween(before: Counts, now: Counts): Health {
  if (now.pulse === before.pulse) return 'silent';
  const lost = now.lost - before.lost;
  const sent = lost + now.received - before.received;
  return lost > sent * BEARABLE_LOSS || now.pleas > before.pleas ? 'poor' : 'good';
}
