import type { Aya } from '@icc/domain';

/** Gathers ayat, in order, into runs of at most so many characters. A longer aya stands alone. */
export function inRuns(ayat: readonly Aya[], characters: number): Aya[][] {
  const runs: Aya[][] = [];
  let room = -1;
  for (const aya of ayat) {
    if (aya.text.length > room) {
      runs.push([]);
      room = characters;
    }
    runs.at(-1)?.push(aya);
    room -= aya.text.length;
  }
  return runs;
}
