import type { PreviewScene } from '@icc/api';
import { Drawer, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Smartphone } from 'lucide-react';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, useWriting } from '../../../editors';
import { useInstitute } from '../../../platform';
import { StudentPreview } from '../../../ui';
import { isLesson } from './draft/draft';
import { useSettledDraft } from './draft/use-settled-draft';
import styles from './lesson-editor.module.css';

function LessonPreview({ frame }: { frame: 'phone' | 'plain' }) {
  const { draft, selectedId: focusId } = useSettledDraft();
  const { timeZone } = useInstitute();
  const scene = useMemo(
    (): PreviewScene =>
      isLesson(draft)
        ? { type: 'lesson', draft, focusId }
        : { type: 'homework', draft, focusId, timeZone },
    [draft, focusId, timeZone],
  );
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
      <Drawer
        opened={opened}
        onClose={close}
        title={t('preview.title')}
        position="right"
        styles={{
          content: { display: 'flex', flexDirection: 'column' },
          body: { flex: 1, padding: 0 },
        }}
      >
        <LessonPreview frame="plain" />
      </Drawer>
    </>
  );
}
