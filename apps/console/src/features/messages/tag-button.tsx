import type { MessageTag, PreviewScene } from '@icc/api';
import { localise, type Language, type LessonDraft } from '@icc/domain';
import { Box, Button, Drawer, Text, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { BookOpen, ChevronRight } from 'lucide-react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useQueries, useReader } from '../../platform';
import { Loaded, StudentPreview } from '../../ui';
import styles from './messages.module.css';

interface TagProps {
  tag: MessageTag;
  courseLanguage: Language;
}

function Preview({ draft, tag, courseLanguage }: TagProps & { draft: LessonDraft }) {
  const { t } = useTranslation('messages');
  const focusId = tag.exercise?.id ?? null;
  const scene = useMemo((): PreviewScene => ({ type: 'lesson', draft, focusId }), [draft, focusId]);
  return (
    <>
      <Box flex={1} mih={0} display="grid">
        <StudentPreview scene={scene} courseLanguage={courseLanguage} frame="plain" />
      </Box>
      <Button component={Link} to={`/lessons/${tag.lessonId}`} variant="default" m="sm">
        {t('tag.edit')}
      </Button>
    </>
  );
}

function TaggedLesson(props: TagProps) {
  const input = { lessonId: props.tag.lessonId };
  // Not kept, or the editor could later open on this copy after a colleague has changed it.
  const query = useQuery(useQueries().courses.lessonDraft.queryOptions({ input, gcTime: 0 }));
  return <Loaded query={query}>{({ draft }) => <Preview draft={draft} {...props} />}</Loaded>;
}

/** Names what a question is about, and opens it beside the thread. */
export function TagButton({ tag, courseLanguage }: TagProps) {
  const { t } = useTranslation('messages');
  const [isOpen, { open, close }] = useDisclosure();
  const title = localise(tag.title, useReader(courseLanguage));
  const lesson = t('tag.lesson', { number: tag.number, title });

  return (
    <>
      <UnstyledButton className={styles.tag} onClick={open}>
        <BookOpen size={18} />
        <Box flex={1}>
          <Text size="sm" fw={700}>
            {lesson}
          </Text>
          {tag.exercise && (
            <Text size="xs" c="dimmed">
              {t('tag.exercise', { number: tag.exercise.number })}
            </Text>
          )}
        </Box>
        <ChevronRight size={16} />
      </UnstyledButton>
      <Drawer
        opened={isOpen}
        onClose={close}
        title={lesson}
        position="right"
        styles={{
          content: { display: 'flex', flexDirection: 'column' },
          body: { display: 'flex', flexDirection: 'column', flex: 1, padding: 0 },
        }}
      >
        <TaggedLesson tag={tag} courseLanguage={courseLanguage} />
      </Drawer>
    </>
  );
}
