import type { PartMark } from '../kind';
import { verdictOf } from './tally';

/** A verdict for each item that was chosen, and for each right one that wasn't. */
export function markChoices(rightIds: readonly string[], chosenIds: readonly string[]): PartMark[] {
  const right = new Set(rightIds);
  const chosen = new Set(chosenIds);
  return [...new Set([...chosen, ...right])].map((id) => ({
    id,
    verdict: chosen.has(id) ? verdictOf(right.has(id)) : 'missed',
  }));
}
