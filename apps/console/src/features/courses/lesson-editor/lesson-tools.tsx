import { Group } from '@mantine/core';
import { Keyboard } from 'lucide-react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, keepFocus } from '../../../editors';
import { HistoryButtons } from './history-buttons';
import { PreviewButton } from './lesson-preview';

interface LessonToolsProps {
  hasPhone: boolean;
  hasKeyboard: boolean;
  onKeyboard: () => void;
}

export const LessonTools = memo(function LessonTools(props: LessonToolsProps) {
  const { hasPhone, hasKeyboard, onKeyboard } = props;
  const { t } = useTranslation('editors');
  return (
    <Group gap={2} wrap="nowrap">
      <HistoryButtons />
      <IconButton
        icon={Keyboard}
        label={t('keyboard.title')}
        isPressed={hasKeyboard}
        onMouseDown={keepFocus}
        onClick={onKeyboard}
      />
      {!hasPhone && <PreviewButton />}
    </Group>
  );
});
