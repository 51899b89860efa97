import { useDebouncedCallback } from '@mantine/hooks';
import { useEffect, useState } from 'react';
import { useDraftStore } from './draft-provider';

/** The draft as of the last pause in typing, for work that reads the whole lesson. */
export function useSettledDraft() {
  const store = useDraftStore();
  const snapshot = () => {
    const { draft, selectedId } = store.getState();
    return { draft, selectedId };
  };
  const [settled, setSettled] = useState(snapshot);
  const settle = useDebouncedCallback(() => setSettled(snapshot()), 350);
  useEffect(() => store.subscribe(() => settle()), [store, settle]);
  return settled;
}
