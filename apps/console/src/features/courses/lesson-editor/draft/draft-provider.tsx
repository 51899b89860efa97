import type { Language } from '@icc/domain';
import { useWindowEvent } from '@mantine/hooks';
import { notifications } from '@mantine/notifications';
import { t } from 'i18next';
import { createContext, use, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { WritingContext, type Edit } from '../../../../editors';
import { widened, type Draft } from './draft';
import { createDraftStore, type DraftState, type DraftStore } from './draft-store';
import { historyKey } from './history-key';

const DraftContext = createContext<DraftStore | null>(null);

function onRefuse() {
  notifications.show({ id: 'over-limit', color: 'wrong', message: t('lesson:overLimit') });
}

interface DraftProviderProps<D> {
  draft: D;
  /** Applies a change at once to the newest draft. The first one given is kept. */
  onEdit: Edit<D>;
  courseLanguage: Language;
  children: ReactNode;
}

/** A draft in and changes out: nothing below this knows where a draft is loaded from or saved. */
export function DraftProvider<D extends Draft>(props: DraftProviderProps<D>) {
  const { draft, onEdit, courseLanguage, children } = props;
  const [store] = useState(() =>
    createDraftStore({ draft, onEdit: widened(onEdit), onRefuse, language: courseLanguage }),
  );
  const language = useStore(store, (state) => state.language);
  const writing = useMemo(() => ({ language, courseLanguage }), [language, courseLanguage]);

  useLayoutEffect(() => store.getState().receive(draft), [store, draft]);

  useWindowEvent('keydown', (event) => {
    const action = historyKey(event);
    if (!action) return;
    event.preventDefault();
    store.getState()[action]();
  });

  return (
    <DraftContext value={store}>
      <WritingContext value={writing}>{children}</WritingContext>
    </DraftContext>
  );
}

export function useDraftStore(): DraftStore {
  const store = use(DraftContext);
  if (!store) throw new Error('A draft is edited inside a DraftProvider.');
  return store;
}

export const useDraft = <T,>(selector: (state: DraftState) => T): T =>
  useStore(useDraftStore(), selector);
