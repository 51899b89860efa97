import type { Language } from '@icc/domain';
import { createStore } from 'zustand';
import type { Edit } from '../../../../editors';
import type { Draft } from './draft';
import { isWithinLimits } from './within-limits';

const UNDO_STEPS = 200;
/** Typing after a pause this long is a new step to undo. */
const PAUSE_MS = 1_500;

interface Step {
  draft: Draft;
  /** The open card. Undo opens it again, so that the teacher sees what changed. */
  selectedId: string | null;
}

export interface DraftState extends Step {
  language: Language;
  /** Whether the open card lists its problems. It doesn't nag until they have been asked for. */
  showsProblems: boolean;
  past: Step[];
  future: Step[];
  edit: Edit<Draft>;
  undo: () => void;
  redo: () => void;
  /** Follows a draft that was changed elsewhere. */
  receive: (draft: Draft) => void;
  select: (id: string | null) => void;
  writeIn: (language: Language) => void;
  showProblems: () => void;
}

interface DraftOptions {
  draft: Draft;
  language: Language;
  /** Applies a change, at once, to its owner's copy of the draft. */
  onEdit: Edit<Draft>;
  /** A change was left out, because the server would not have saved it. */
  onRefuse: () => void;
}

const focusedField = () =>
  document.activeElement?.closest(
    'textarea, [contenteditable], input:not([type=checkbox], [type=radio])',
  );

export function createDraftStore({ onEdit, onRefuse, ...initial }: DraftOptions) {
  let typing: { field: Element; at: number } | null = null;

  function continuesTyping() {
    const [last, field, at] = [typing, focusedField(), Date.now()];
    typing = field ? { field, at } : null;
    return last !== null && last.field === field && at - last.at < PAUSE_MS;
  }

  return createStore<DraftState>((set, get) => {
    function travel(from: 'past' | 'future', to: 'past' | 'future') {
      const state = get();
      const step = state[from].at(-1);
      if (!step) return;
      typing = null;
      set({
        ...step,
        [from]: state[from].slice(0, -1),
        [to]: [...state[to], { ...step, draft: state.draft }],
      });
      onEdit(() => step.draft);
    }

    return {
      ...initial,
      selectedId: null,
      showsProblems: false,
      past: [],
      future: [],

      // The owner's copy is the one changed: an upload can end after this store's page has closed.
      edit: (update) =>
        onEdit((current) => {
          const draft = update(current);
          if (!isWithinLimits(draft, current)) {
            onRefuse();
            return current;
          }
          const { past, selectedId } = get();
          const steps = continuesTyping() ? past : [...past, { draft: current, selectedId }];
          set({ draft, past: steps.slice(-UNDO_STEPS), future: [] });
          return draft;
        }),

      undo: () => travel('past', 'future'),
      redo: () => travel('future', 'past'),

      receive(draft) {
        if (draft === get().draft) return;
        typing = null;
        // Undoing across someone else's change would erase it.
        set({ draft, past: [], future: [] });
      },

      select: (selectedId) => set({ selectedId }),
      writeIn: (language) => set({ language }),
      showProblems: () => set({ showsProblems: true }),
    };
  });
}

export type DraftStore = ReturnType<typeof createDraftStore>;
