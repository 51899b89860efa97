import type { FeedSource } from '@icc/domain';

export const PICTURES = ['none', 'small', 'full'] as const;
export type Picture = (typeof PICTURES)[number];

/**
 * What a device asks of its seat. A line is one peer connection, which carries one feed one way.
 * The device numbers them, and never uses a number twice.
 */
export type Signal =
  | { kind: 'relays' }
  | { kind: 'publish'; line: number; source: FeedSource; sdp: string }
  | { kind: 'subscribe'; line: number; feedId: string }
  | { kind: 'start'; line: number; sdp: string; picture: Picture }
  | { kind: 'choose'; line: number; picture: Picture }
  | { kind: 'close'; line: number };

export interface Reply {
  sdp?: string;
  iceServers?: RTCIceServer[];
}

export type Ask = (signal: Signal) => Promise<Reply>;
