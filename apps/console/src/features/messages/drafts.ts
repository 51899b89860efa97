import { useStore } from 'zustand';
import { newId } from '../../platform';
import type { MessageDraft } from '../desk/desk';
import { useDesk } from '../desk/desk-provider';

export interface Address {
  classId: string;
  /** Left out for the whole class. */
  studentId?: string;
}

const BLANK: MessageDraft = { id: '', body: '', voice: null };

/** What is being written to a thread. It outlasts a failure, a change of page and a reload. */
export function useDraft({ classId, studentId }: Address) {
  const { messages } = useDesk();
  const key = [classId, studentId].join();
  const latest = () => messages.getState()[key] ?? BLANK;

  return {
    draft: useStore(messages, (drafts) => drafts[key] ?? BLANK),
    /** It has a recording that was kept after the last render. */
    latest,
    /** The id names the content: sending it twice is harmless, and an edit is never a repeat. */
    change: (change: Partial<MessageDraft>) =>
      void messages.setState({ [key]: { ...latest(), ...change, id: newId() } }),
    clear: (sent: MessageDraft) => {
      if (latest().id === sent.id) messages.setState({ [key]: undefined });
    },
  };
}
