import type { Language } from '@icc/domain';
import { create } from 'zustand';
import { openStore } from './store';

export interface Preferences {
  /** For the screens before signing in. Null follows the device. */
  language: Language | null;
  quranScale: number;
  /** By student id. The tabs take this class's theme. */
  lastClassIds: Record<string, string>;
  /** By account id, once it has said yes or no to notifications. */
  notifying: Record<string, boolean>;
}

const saved = openStore<Partial<Preferences>>('device');

export const usePreferences = create<Preferences>(() => ({
  language: null,
  quranScale: 1,
  lastClassIds: {},
  notifying: {},
}));

export async function restorePreferences(): Promise<Preferences> {
  usePreferences.setState((await saved.get('preferences')) ?? {});
  return usePreferences.getState();
}

export function setPreferences(change: Partial<Preferences>) {
  usePreferences.setState(change);
  // On a full disk the choice still holds until the app closes.
  saved.set('preferences', usePreferences.getState()).catch(() => undefined);
}

/** For a student or an account that has been deleted. */
export function forgetPreferencesOf(id: string) {
  const without = <T>(byId: Record<string, T>) =>
    Object.fromEntries(Object.entries(byId).filter(([key]) => key !== id));
  const { lastClassIds, notifying } = usePreferences.getState();
  setPreferences({ lastClassIds: without(lastClassIds), notifying: without(notifying) });
}
