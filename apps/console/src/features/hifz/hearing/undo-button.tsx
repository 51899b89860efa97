import { Button } from '@mantine/core';
import { Undo2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { notifyError } from '../../../ui';
import type { Hearings } from './use-hearings';

export function UndoButton(props: { hearings: Hearings; onUndone?: (studentId: string) => void }) {
  const { t } = useTranslation('review');
  const { hearings, onUndone } = props;
  if (!hearings.last) return null;
  const { studentId, studentName: name } = hearings.last;
  return (
    <Button
      variant="subtle"
      color="gray"
      px="xs"
      leftSection={<Undo2 size={16} />}
      onClick={() => void hearings.undo().then(() => onUndone?.(studentId), notifyError)}
    >
      {t('undo', { name })}
    </Button>
  );
}
