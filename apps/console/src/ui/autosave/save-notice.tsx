import { Box, Button } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../platform';
import { Notice } from '../notice';
import { notifyError, notifyUndo } from '../notify';
import type { AutosaveControls } from './use-autosave';

/** Shows when a save needs the teacher: it was refused, or someone else saved first. */
export function SaveNotice({ autosave }: { autosave: AutosaveControls }) {
  const { t } = useTranslation();
  const keepMine = useMutation({ mutationFn: autosave.keepMine, onError: notifyError });
  const takeTheirs = useMutation({
    mutationFn: autosave.takeTheirs,
    onSuccess: (undo) => notifyUndo(t('save.tookTheirs'), undo),
    onError: notifyError,
  });
  const isBusy = keepMine.isPending || takeTheirs.isPending;

  if (autosave.status !== 'refused' && autosave.status !== 'conflict') return null;
  return (
    // It stays in view, however far down the page the teacher is writing.
    <Box pos="sticky" top="calc(var(--icc-top-bar) + 0.5rem)" style={{ zIndex: 90 }}>
      {autosave.status === 'refused' ? (
        <Notice tone="wrong" title={t('save.refused')} message={errorMessage(autosave.error)}>
          <Button variant="default" onClick={() => void autosave.flush()}>
            {t('retry')}
          </Button>
        </Notice>
      ) : (
        <Notice tone="awaiting" title={t('save.conflict')} message={t('save.conflictHelp')}>
          <Button disabled={isBusy} onClick={() => keepMine.mutate()}>
            {t('save.keepMine')}
          </Button>
          <Button disabled={isBusy} variant="default" onClick={() => takeTheirs.mutate()}>
            {t('save.takeTheirs')}
          </Button>
        </Notice>
      )}
    </Box>
  );
}
