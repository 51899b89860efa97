import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

type Subscribe = (listener: () => void) => () => void;

const ignoreChanges: Subscribe = () => () => undefined;

/** Follows a store while its screen is in view. A covered screen catches up when it returns. */
export function useWhileInView<T>(subscribe: Subscribe, read: () => T): T {
  return useSyncExternalStore(useIsFocused() ? subscribe : ignoreChanges, read);
}
