import type { Message } from '@icc/api';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { newId, useTeacher } from '../../platform';

export interface Address {
  classId: string;
  /** Left out for the whole class. */
  studentId?: string;
}

type Draft = Pick<Message, 'id' | 'body' | 'voice'>;
type Drafts = Record<string, Draft | undefined>;

const BLANK: Draft = { id: '', body: '', voice: null };
const STORAGE_KEY = 'icc:console:unsent-messages';

const useDrafts = create<{ drafts: Drafts }>()(
  persist(() => ({ drafts: {} }), { name: STORAGE_KEY }),
);

// Otherwise this tab's next keystroke would write over what another tab has typed.
window.addEventListener('storage', ({ key }) => {
  if (key === STORAGE_KEY) void useDrafts.persist.rehydrate();
});

/** What is being written to a thread. It outlasts a failure, a change of page and a reload. */
export function useDraft({ classId, studentId }: Address) {
  const key = [useTeacher().id, classId, studentId].join();
  const update = (next: (held: Draft) => Draft | undefined) =>
    useDrafts.setState(({ drafts }) => ({
      drafts: { ...drafts, [key]: next(drafts[key] ?? BLANK) },
    }));

  return {
    draft: useDrafts(({ drafts }) => drafts[key] ?? BLANK),
    /** The id names the content: sending it twice is harmless, and an edit is never a repeat. */
    change: (change: Partial<Draft>) =>
      void update((held) => ({ ...held, ...change, id: newId() })),
    clear: (sent: Draft) => void update((held) => (held.id === sent.id ? undefined : held)),
  };
}
