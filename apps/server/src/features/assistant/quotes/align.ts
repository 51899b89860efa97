/** From `start` up to, but not including, `end`. */
export interface Stretch {
  start: number;
  end: number;
}

export interface Alignment {
  score: number;
  /** How many words are the same. */
  shared: number;
  written: Stretch;
  aya: Stretch;
}

const SAME = 2;
const SLIP = -1;

/** The stretches of two lists of words that are most alike, by Smith and Waterman's method. */
export function align(written: string[], aya: string[]): Alignment | undefined {
  let best: Alignment | undefined;
  let above: (Alignment | undefined)[] = [];

  for (const [row, word] of written.entries()) {
    const cells: typeof above = [];
    for (const [column, other] of aya.entries()) {
      const diagonal = above[column - 1];
      if (word === other) {
        const cell = {
          score: (diagonal?.score ?? 0) + SAME,
          shared: (diagonal?.shared ?? 0) + 1,
          written: { start: diagonal?.written.start ?? row, end: row + 1 },
          aya: { start: diagonal?.aya.start ?? column, end: column + 1 },
        };
        if (cell.score > (best?.score ?? 0)) best = cell;
        cells.push(cell);
      } else {
        const from = higher(diagonal, higher(above[column], cells[column - 1]));
        cells.push(
          from && from.score + SLIP > 0 ? { ...from, score: from.score + SLIP } : undefined,
        );
      }
    }
    above = cells;
  }
  return best;
}

const higher = (a?: Alignment, b?: Alignment) => ((a?.score ?? 0) >= (b?.score ?? 0) ? a : b);
