import { LIMITS } from '../../limits';
import { itemId, list } from '../../validation/fields';
import type { AutoMark, PartMark } from '../kind';
import { findById } from './items';
import { partByPart, verdictOf } from './tally';

/** Tile ids, from first to last. */
export const tileOrder = list(itemId(), LIMITS.tiles);

/** The tiles that an order names. A tile can be laid only once. */
export const tilesIn = <Tile extends { id: string }>(
  tiles: readonly Tile[],
  order: readonly string[],
): Tile[] => [...new Set(order)].flatMap((id) => findById(tiles, id) ?? []);

/** A part is a tile that was laid. Tiles too many or too few count against the answer. */
export function markPositions<Tile extends { id: string }, Wanted>(
  wanted: readonly Wanted[],
  laid: readonly Tile[],
  fits: (tile: Tile, place?: Wanted) => boolean,
): AutoMark {
  const parts = laid.map((tile, index): PartMark => ({
    id: tile.id,
    verdict: verdictOf(fits(tile, wanted[index])),
  }));
  const { earned } = partByPart(parts);
  return { earned, outOf: Math.max(wanted.length, laid.length, 1), parts };
}
