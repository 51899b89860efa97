import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

/** Unsent words of one teacher's, which outlast a reload and are shared between their tabs. */
export function keptDrafts<Draft>(teacherId: string, kind: string) {
  const name = `icc:console:${teacherId}:${kind}`;
  const none = (): Record<string, Draft | undefined> => ({});
  const drafts = createStore(
    persist(none, {
      name,
      // What another tab has sent must not come back from this one's memory.
      merge: (stored) => Object.assign(none(), stored),
    }),
  );

  // Otherwise this tab's next keystroke would write over what another tab has typed.
  window.addEventListener('storage', ({ key }) => {
    if (key === name) void drafts.persist.rehydrate();
  });
  return drafts;
}
