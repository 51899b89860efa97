/** Where undoing the draft would go unseen, or take the place of undoing what was just typed. */
const OUTSIDE_DRAFT = '[aria-modal], [data-scratch]:not(:placeholder-shown)';

/** Ctrl+Z, Ctrl+Shift+Z and Ctrl+Y. A field that isn't part of the draft keeps the browser's own. */
export function historyKey(event: KeyboardEvent): 'undo' | 'redo' | null {
  const { key, code, target, ctrlKey, metaKey, altKey, shiftKey } = event;
  if (!(ctrlKey || metaKey) || altKey) return null;
  if (target instanceof Element && target.closest(OUTSIDE_DRAFT)) return null;
  // On an Arabic layout the Z key types ئ, and on a French one Z is somewhere else.
  const letter = /^[a-z]$/i.test(key) ? key.toUpperCase() : code.replace('Key', '');
  if (letter === 'Z') return shiftKey ? 'redo' : 'undo';
  return letter === 'Y' ? 'redo' : null;
}
