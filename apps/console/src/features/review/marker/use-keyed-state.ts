import { useState } from 'react';

/** State that starts afresh with each key, where React's own `key` would also rebuild the page. */
export function useKeyedState<T>(key: string, initial: () => T) {
  const [held, hold] = useState(() => ({ key, value: initial() }));
  const current = held.key === key ? held : { key, value: initial() };
  if (current !== held) hold(current);
  return [current.value, (value: T) => hold({ key, value })] as const;
}
