import { Group, Text } from '@mantine/core';
import { CircleAlert, CloudCheck, CloudOff, CloudUpload } from 'lucide-react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { AutosaveControls } from './use-autosave';

const NOT_SAVED = { Icon: CircleAlert, colour: 'wrong', label: 'save.notSaved' } as const;

const LOOKS = {
  saved: { Icon: CloudCheck, colour: 'dimmed', label: 'save.saved' },
  saving: { Icon: CloudUpload, colour: 'dimmed', label: 'save.saving' },
  offline: { Icon: CloudOff, colour: 'awaiting', label: 'save.offline' },
  invalid: NOT_SAVED,
  refused: NOT_SAVED,
  conflict: NOT_SAVED,
} as const;

export const SaveStatus = memo(function SaveStatus({ status }: Pick<AutosaveControls, 'status'>) {
  const { t } = useTranslation();
  const { Icon, colour, label } = LOOKS[status];
  return (
    <Group role="status" aria-label={t('save.label')} gap={6} wrap="nowrap" c={colour}>
      <Icon size={18} />
      <Text size="sm">{t(label)}</Text>
    </Group>
  );
});
