import type { KeyValues } from '../src/device/key-values';

export const entries = new Map<string, string>();

export const storage: KeyValues = {
  get: async (key) => entries.get(key),
  set: async (key, value) => void entries.set(key, value),
  remove: async (key) => void entries.delete(key),
  keysBetween: async (first, end) => [...entries.keys()].filter((key) => key >= first && key < end),
};
