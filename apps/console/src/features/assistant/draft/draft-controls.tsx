import { Badge, Button } from '@mantine/core';
import { Trash2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useClient } from '../../../platform';
import { useUndoable } from '../../../ui';
import type { OpenDraft } from './use-open-draft';

export function NotSentBadge() {
  const { t } = useTranslation('assistant');
  return <Badge color="awaiting">{t('notSent')}</Badge>;
}

export function DiscardButton({ draft }: { draft: OpenDraft }) {
  const { t } = useTranslation('assistant');
  const { api } = useClient();
  const navigate = useNavigate();
  const discard = useUndoable(async (draftId, discarded) => {
    // Undoing should bring back the last edit too.
    await draft.autosave.flush();
    await api.assistant.discardDraft({ draftId, discarded });
    await navigate(discarded ? '/' : `/drafts/${draftId}`, { replace: discarded });
  });

  return (
    <Button
      variant="subtle"
      color="wrong"
      size="compact-sm"
      leftSection={<Trash2 size={16} />}
      loading={discard.isPending}
      onClick={() => discard.mutate({ id: draft.id, message: t('discarded') })}
    >
      {t('discard')}
    </Button>
  );
}
