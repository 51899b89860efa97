/**
 * Keeps what is scrolled into view clear of a sticky bar. A `:root:has()` rule would do the same, but
 * makes the browser search the whole page at every key.
 */
export function ScrollClearance({ edge, size }: { edge: 'top' | 'bottom'; size: string }) {
  return <style>{`:root { scroll-padding-${edge}: ${size} }`}</style>;
}
