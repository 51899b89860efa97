import type { BoardSource, Course } from '@icc/api';
import { localise } from '@icc/domain';
import { NativeSelect, Stack, Text, UnstyledButton } from '@mantine/core';
import { useSessionStorage } from '@mantine/hooks';
import { skipToken, useQuery } from '@tanstack/react-query';
import { BookOpen } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { WritingContext } from '../../../editors/writing';
import { useQueries, useReader } from '../../../platform';
import { EmptyState, Loaded } from '../../../ui';
import { BlockSummary } from '../../courses/lesson-editor/blocks/block-summary';
import styles from './board.module.css';

interface BlockPickerProps {
  sessionId: string;
  course: Course;
  onPick: (source: BoardSource) => void;
}

export function BlockPicker({ sessionId, course, onPick }: BlockPickerProps) {
  const { t } = useTranslation(['live', 'lesson']);
  const queries = useQueries();
  const reader = useReader(course.language);
  // A teacher works through one lesson, and comes back here for each of its blocks.
  const [chosenId, choose] = useSessionStorage({
    key: 'icc:console:board-lesson',
    getInitialValueInEffect: false,
  });
  const outline = useQuery(queries.courses.course.queryOptions({ input: { courseId: course.id } }));
  const lessons = outline.data?.lessons.filter(({ state }) => state !== 'draft') ?? [];
  const lessonId = (lessons.find(({ id }) => id === chosenId) ?? lessons[0])?.id;
  const published = useQuery(
    queries.live.blocksToShow.queryOptions({
      input: lessonId ? { sessionId, lessonId } : skipToken,
    }),
  );

  if (!lessonId) {
    return (
      <Loaded query={outline}>
        {() => (
          <EmptyState
            icon={BookOpen}
            title={t('board.noLesson')}
            message={t('board.noLessonHelp')}
          />
        )}
      </Loaded>
    );
  }
  return (
    <Stack gap="xs">
      <NativeSelect
        label={t('board.lesson')}
        mb="xs"
        data={lessons.map(({ id, title }) => ({ value: id, label: localise(title, reader) }))}
        value={lessonId}
        onChange={({ target }) => choose(target.value)}
      />
      <WritingContext value={reader}>
        <Loaded query={published}>
          {({ blocks }) =>
            blocks.map((block) => (
              <UnstyledButton
                key={block.id}
                className={styles.choice}
                onClick={() => onPick({ kind: 'block', lessonId, blockId: block.id })}
              >
                <Text span size="xs" fw={700} c="dimmed">
                  {t(`lesson:blocks.${block.kind}`)}
                </Text>
                <BlockSummary block={block} />
              </UnstyledButton>
            ))
          }
        </Loaded>
      </WritingContext>
    </Stack>
  );
}
