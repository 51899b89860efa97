import { localise } from '@icc/domain';
import { Box, Text, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { BookOpen, ChevronRight } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useReader } from '../../platform';
import { PreviewDrawer } from '../../ui';
import styles from './messages.module.css';
import { TagPreview, type TagProps } from './tag-preview';

/** Names what a question is about, and opens it beside the thread. */
export function TagButton({ tag, courseLanguage }: TagProps) {
  const { t } = useTranslation('messages');
  const [isOpen, { open, close }] = useDisclosure();
  const title = localise(tag.title, useReader(courseLanguage));
  const subject = t(`tag.${tag.type}`, { number: tag.number, title });

  return (
    <>
      <UnstyledButton className={styles.tag} onClick={open}>
        <BookOpen size={18} />
        <Box flex={1}>
          <Text size="sm" fw={700}>
            {subject}
          </Text>
          {tag.exercise && (
            <Text size="xs" c="dimmed">
              {t('tag.exercise', { number: tag.exercise.number })}
            </Text>
          )}
        </Box>
        <ChevronRight size={16} />
      </UnstyledButton>
      <PreviewDrawer opened={isOpen} onClose={close} title={subject}>
        <TagPreview tag={tag} courseLanguage={courseLanguage} />
      </PreviewDrawer>
    </>
  );
}
