import { UnreachableError, type DraftContent, type Outputs } from '@icc/api';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import type { Edit } from '../../../editors';
import { useServices } from '../../../platform';
import { notify, useAutosave } from '../../../ui';
import { useDesk } from '../../desk/desk-provider';

export type StoredDraft = Outputs['assistant']['assistantDraft'];

const versioned = ({ version, content }: StoredDraft) => ({ version, value: content });

const isLike = <C extends DraftContent>(content: DraftContent, other: C): content is C =>
  content.kind === other.kind;

/** Where the teacher finds what they approved. */
function placeOf(content: DraftContent, createdId: string | null) {
  switch (content.kind) {
    case 'homework':
      return `/homework/${createdId}`;
    case 'lesson':
      return `/lessons/${createdId}`;
    case 'session':
      return '/live';
    case 'message':
      return `/messages/${content.classIds[0]}`;
  }
}

export function useOpenDraft(draftId: string, stored: StoredDraft) {
  const { t } = useTranslation('assistant');
  const { client, queries, queryClient } = useServices();
  const desk = useDesk();
  const navigate = useNavigate();
  const api = client.api.assistant;
  const queryKey = queries.assistant.assistantDraft.queryKey({ input: { draftId } });
  const remember = (change: Partial<StoredDraft>) =>
    void queryClient.setQueryData(queryKey, (read) => read && { ...read, ...change });

  const autosave = useAutosave<DraftContent>({
    key: `draft:${draftId}`,
    stored: versioned(stored),
    save: async (content, versions) => {
      await desk.voicesUploaded(content);
      remember(await api.saveDraft({ draftId, content, ...versions }));
    },
    load: async () => versioned(await api.assistantDraft({ draftId })),
    onSaved: ({ version, value }) => remember({ version, content: value }),
  });

  /** Names exactly what is on screen, once that is saved. */
  async function onScreen() {
    const version = await autosave.flush();
    if (version) return { draftId, version };
    throw autosave.error instanceof Error ? autosave.error : new UnreachableError();
  }

  async function approve() {
    const { createdId } = await api.approveDraft(await onScreen());
    notify(t(`approval.sent.${autosave.value.kind}`));
    await navigate(placeOf(autosave.value, createdId), { replace: true });
  }

  /** A draft never changes its kind, so each editor may treat it as its own. */
  const editing =
    <C extends DraftContent>(content: C): Edit<C> =>
    (update) =>
      autosave.setValue((current) => (isLike(current, content) ? update(current) : current));

  const reload = () => queryClient.invalidateQueries({ queryKey });
  return {
    ...stored,
    id: draftId,
    content: autosave.value,
    autosave,
    editing,
    onScreen,
    reload,
    approve,
  };
}

export type OpenDraft = ReturnType<typeof useOpenDraft>;
