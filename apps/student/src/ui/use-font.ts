import type { FontId } from '@icc/theme';
import { loadAsync } from 'expo-font';
import { useEffect } from 'react';
import { create } from 'zustand';
import { FONT_FILES, type Weight } from './font-files';

const useLoaded = create<Record<string, boolean>>(() => ({}));
const requested = new Set<string>();

function load(family: string, file: number) {
  if (requested.has(family)) return;
  requested.add(family);
  loadAsync(family, file).then(
    () => useLoaded.setState({ [family]: true }),
    () => requested.delete(family),
  );
}

/** Fetches fonts before any text needs them, which in a browser also keeps them for use offline. */
export function loadFonts(ids: FontId[]) {
  for (const id of ids) {
    for (const [weight, file] of Object.entries(FONT_FILES[id])) load(`${id}-${weight}`, file);
  }
}

/**
 * Loads a face when text first needs it; until then the system's font shows. Each weight is a
 * family of its own, so that no renderer thickens Arabic by itself.
 */
export function useFont(id: FontId, weight: Weight): string | undefined {
  const family = `${id}-${weight}`;
  useEffect(() => load(family, FONT_FILES[id][weight]), [family, id, weight]);
  return useLoaded((loaded) => loaded[family]) ? family : undefined;
}
