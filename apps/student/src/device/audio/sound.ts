export interface SoundRequest {
  address: string;
  fromMs: number;
  rate: number;
}

export type SoundEvent =
  | { type: 'playing'; positionMs: number }
  /** `interrupted` is a pause by the system: a call, unplugged headphones, leaving the app. */
  | { type: 'waiting' | 'interrupted' | 'ended' | 'failed' };

/** A sound has no pause, because phones resume a paused player unasked. Stop it, and start anew. */
export interface Sound {
  seek: (positionMs: number) => void;
  setRate: (rate: number) => void;
  /** No event follows. */
  stop: () => void;
}

export type PlaySound = (request: SoundRequest, report: (event: SoundEvent) => void) => Sound;
