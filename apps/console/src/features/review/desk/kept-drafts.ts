import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

/** Unsent words of one teacher's, which outlast a reload and are shared between their tabs. */
export function keptDrafts<Draft>(teacherId: string, kind: string) {
  const name = `icc:console:${teacherId}:${kind}`;
  const drafts = createStore(
    persist((): Record<string, Draft | undefined> => ({}), {
      name,
      // What another tab has sent must not come back from this one's memory.
      merge: (stored) => Object.assign({}, stored),
    }),
  );

  // Otherwise this tab's next keystroke would write over what another tab has typed.
  window.addEventListener('storage', ({ key }) => {
    if (key === name) void drafts.persist.rehydrate();
  });
  return drafts;
}
