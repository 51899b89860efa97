import type { Dismissal } from '@icc/api';

/** `lost` waits for a tap on "Rejoin". */
export type Exit = 'lost' | Dismissal;

export type Phase = 'joining' | 'live' | 'reconnecting' | Exit;

export const isInRoom = (phase: Phase) =>
  phase === 'joining' || phase === 'live' || phase === 'reconnecting';
