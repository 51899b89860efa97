import { Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Smartphone } from 'lucide-react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, useWriting } from '../../../editors';
import { PreviewDrawer, StudentPreview } from '../../../ui';
import { useDraftScene } from './draft/use-draft-scene';
import { useSettledDraft } from './draft/use-settled-draft';
import styles from './lesson-editor.module.css';

function LessonPreview({ frame }: { frame: 'phone' | 'plain' }) {
  const { draft, selectedId } = useSettledDraft();
  const scene = useDraftScene(draft, selectedId);
  return <StudentPreview scene={scene} frame={frame} {...useWriting()} />;
}

export const PreviewPhone = memo(function PreviewPhone() {
  const { t } = useTranslation(['lesson', 'common']);
  return (
    <aside aria-label={t('common:preview.title')} className={styles.phone}>
      <LessonPreview frame="phone" />
      <Text size="xs" c="dimmed" ta="center" mt="xs">
        {t('previewHelp')}
      </Text>
    </aside>
  );
});

export function PreviewButton() {
  const { t } = useTranslation();
  const [opened, { open, close }] = useDisclosure();
  return (
    <>
      <IconButton icon={Smartphone} label={t('preview.title')} onClick={open} />
      <PreviewDrawer opened={opened} onClose={close} title={t('preview.title')}>
        <LessonPreview frame="plain" />
      </PreviewDrawer>
    </>
  );
}
