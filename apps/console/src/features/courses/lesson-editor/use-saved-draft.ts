import type { DraftState } from '@icc/api';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { t } from 'i18next';
import { useCallback } from 'react';
import { notify, notifyFailure, useAutosave } from '../../../ui';
import type { Remote } from '../../../ui/autosave/saver';
import type { Draft } from './draft/draft';

interface Stored<D> {
  version: string;
  state: DraftState;
  draft: D;
}

interface SavedDraftOptions<D> extends Pick<Remote<D>, 'save'> {
  key: string;
  stored: Stored<D>;
  load: () => Promise<Stored<D>>;
  /** Of the query that read `stored`, and of the list that shows its title. */
  queryKey: QueryKey;
  listKey: QueryKey;
}

const versioned = <D>({ version, draft }: Stored<D>) => ({ version, value: draft });

/** Saves a draft as it changes, and knows whether students see this version. */
export function useSavedDraft<D extends Draft>(options: SavedDraftOptions<D>) {
  const { key, stored, save, load, queryKey, listKey } = options;
  const queryClient = useQueryClient();

  const autosave = useAutosave<D>({
    key,
    save,
    stored: versioned(stored),
    load: async () => versioned(await load()),
    onSaved({ version, value: draft }) {
      queryClient.setQueryData<Stored<D>>(
        queryKey,
        (read) =>
          read && { ...read, version, draft, state: read.state === 'draft' ? 'draft' : 'changed' },
      );
      void queryClient.invalidateQueries({ queryKey: listKey });
    },
  });

  const { flush } = autosave;
  /** Publishes exactly what is on screen, once that is saved, and tells the teacher whether it was. */
  const publishWith = useCallback(
    async (publish: (version: string) => Promise<unknown>) => {
      const version = await flush();
      if (!version) {
        notifyFailure(t('lesson:notPublished'));
        return false;
      }
      await publish(version);
      notify(t('lesson:published'));
      return true;
    },
    [flush],
  );

  const hasUnsavedEdits = stored.state === 'published' && autosave.status !== 'saved';
  return { autosave, publishWith, state: hasUnsavedEdits ? 'changed' : stored.state };
}
