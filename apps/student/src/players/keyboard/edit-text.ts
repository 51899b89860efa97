export interface Selection {
  start: number;
  end: number;
}

export const BACKSPACE = '\b';

/** The text and cursor after one key. Backspace takes one sign at a time, and leaves its letter. */
export function editText(text: string, { start, end }: Selection, key: string) {
  const [from, to] = [Math.min(start, end), Math.max(start, end)];
  const kept = text.slice(0, from);
  const afterBackspace = from === to ? Array.from(kept).slice(0, -1).join('') : kept;
  const before = key === BACKSPACE ? afterBackspace : kept + key;
  return { text: before + text.slice(to), cursor: before.length };
}
