/** How many words of each aya show before any is revealed. */
const SHOWN_AT_FIRST = { none: Infinity, allButFirst: 1, all: 0 };

export type Hiding = keyof typeof SHOWN_AT_FIRST;

/** What shows of a portion while it is practised. Ayat count from 0. */
export interface Veil {
  hiding: Hiding;
  shown: number[];
  /** The aya in which a word was last revealed. */
  at: number;
}

export const newVeil = (lengths: number[], hiding: Hiding): Veil => ({
  hiding,
  shown: lengths.map((length) => Math.min(length, SHOWN_AT_FIRST[hiding])),
  at: 0,
});

/** The first aya from here on that has a hidden word, or else the first of all; -1 if none has. */
export function nextHidden({ shown }: Veil, lengths: number[], from: number): number {
  const isHiding = shown.map((count, aya) => count < (lengths[aya] ?? 0));
  return isHiding.includes(true, from) ? isHiding.indexOf(true, from) : isHiding.indexOf(true);
}

export const revealIn = (veil: Veil, aya: number): Veil => ({
  ...veil,
  shown: veil.shown.map((count, other) => (other === aya ? count + 1 : count)),
  at: aya,
});
