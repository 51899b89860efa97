import { createContext, use, useLayoutEffect, type ReactNode } from 'react';

export const Dock = createContext<((docked: ReactNode) => void) | null>(null);

/** Lifts a player's controls out of the scrolling page, to stay in view above its action. */
export function Docked({ children }: { children: ReactNode }) {
  const dock = use(Dock);
  useLayoutEffect(() => {
    dock?.(children);
    return () => dock?.(null);
  }, [dock, children]);
  return dock ? null : children;
}
