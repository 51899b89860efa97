import { ActionIcon, Box, Drawer, Text } from '@mantine/core';
import { ChevronDown, ChevronUp } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { StudentWork } from './student-work';
import type { Column, OpenWork, Student } from './table';

const NEIGHBOURS = [
  { name: 'previous', step: -1, Icon: ChevronUp },
  { name: 'next', step: 1, Icon: ChevronDown },
] as const;

interface WorkDrawerProps {
  classId: string;
  students: Student[];
  studentId: string;
  lesson: Column | undefined;
  isOpen: boolean;
  onOpen: OpenWork;
  onClose: () => void;
}

/** One cell's answers, from which a teacher can walk down the class without closing it. */
export function WorkDrawer({
  classId,
  students,
  studentId,
  lesson,
  isOpen,
  onOpen,
  onClose,
}: WorkDrawerProps) {
  const { t } = useTranslation(['progress', 'common']);
  const index = students.findIndex(({ id }) => id === studentId);

  return (
    <Drawer.Root
      opened={isOpen}
      onClose={onClose}
      position="right"
      size={560}
      padding="md"
      styles={{ content: { display: 'flex', flexDirection: 'column' } }}
    >
      <Drawer.Overlay />
      <Drawer.Content>
        <Drawer.Header>
          <Box flex={1} miw={0}>
            <Drawer.Title>
              <bdi>{students[index]?.displayName}</bdi>
            </Drawer.Title>
            <Text size="sm" c="dimmed">
              <bdi>{lesson?.title}</bdi>
            </Text>
          </Box>
          {NEIGHBOURS.map(({ name, step, Icon }) => {
            const neighbour = students[index + step];
            // Not `disabled`, which would drop the keyboard's focus at the end of the class.
            return (
              <ActionIcon
                key={name}
                aria-label={t(`work.${name}`)}
                aria-disabled={!neighbour}
                opacity={neighbour ? 1 : 0.4}
                onClick={() => neighbour && lesson && onOpen(neighbour.id, lesson.id)}
              >
                <Icon size={20} />
              </ActionIcon>
            );
          })}
          <Drawer.CloseButton aria-label={t('common:close')} data-autofocus size="lg" ms="xs" />
        </Drawer.Header>
        {lesson && (
          <StudentWork
            cell={{ classId, studentId, lessonId: lesson.id }}
            hasTest={lesson.hasTest}
          />
        )}
      </Drawer.Content>
    </Drawer.Root>
  );
}
