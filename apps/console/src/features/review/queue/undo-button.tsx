import { Button } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useDesk } from '../../desk/desk-provider';
import { KeyCap } from '../keys';

export function UndoButton({ onUndo }: { onUndo: () => void }) {
  const { t } = useTranslation('review');
  const last = useStore(useDesk().given, (given) => given.at(-1));
  if (!last) return null;

  return (
    <Button
      variant="subtle"
      color="gray"
      px="xs"
      rightSection={<KeyCap>U</KeyCap>}
      onClick={onUndo}
    >
      {t('undo', { name: last.entry.studentName })}
    </Button>
  );
}
