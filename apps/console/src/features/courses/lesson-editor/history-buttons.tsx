import { Redo2, Undo2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../editors';
import { useDraft, useDraftStore } from './draft/draft-provider';

export function HistoryButtons() {
  const { t } = useTranslation('lesson');
  const { undo, redo } = useDraftStore().getState();
  const canUndo = useDraft(({ past }) => past.length > 0);
  const canRedo = useDraft(({ future }) => future.length > 0);
  return (
    <>
      <IconButton icon={Undo2} label={t('undo')} disabled={!canUndo} onClick={undo} />
      <IconButton icon={Redo2} label={t('redo')} disabled={!canRedo} onClick={redo} />
    </>
  );
}
