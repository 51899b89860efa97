const SAME_PLACE_MS = 2_000;

/**
 * A player can't tell an expired link from a broken file. So each failure earns a fresh address,
 * unless it comes where the last one did.
 */
export function secondChances(): (positionMs: number) => boolean {
  let failedAtMs = -Infinity;
  return (positionMs) => {
    const isNewPlace = Math.abs(positionMs - failedAtMs) > SAME_PLACE_MS;
    failedAtMs = positionMs;
    return isNewPlace;
  };
}
