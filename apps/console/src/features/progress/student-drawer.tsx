import { ActionIcon, Box, Drawer, Text } from '@mantine/core';
import { ChevronDown, ChevronUp } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const NEIGHBOURS = [
  { name: 'previous', step: -1, Icon: ChevronUp },
  { name: 'next', step: 1, Icon: ChevronDown },
] as const;

interface StudentDrawerProps {
  students: { id: string; displayName: string }[];
  studentId: string;
  subtitle: string | undefined;
  isOpen: boolean;
  /** Without it, there is no walking. */
  onOpen?: (studentId: string) => void;
  onClose: () => void;
  children: ReactNode;
}

/** One student's work, from which a teacher can walk down the class without closing it. */
export function StudentDrawer(props: StudentDrawerProps) {
  const { students, studentId, subtitle, isOpen, onOpen, onClose, children } = props;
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
        <Drawer.Header style={{ flexWrap: 'wrap', justifyContent: 'end' }}>
          <Box flex="1 1 8rem" miw={0}>
            <Drawer.Title>
              <bdi>{students[index]?.displayName}</bdi>
            </Drawer.Title>
            <Text size="sm" c="dimmed">
              <bdi>{subtitle}</bdi>
            </Text>
          </Box>
          {onOpen &&
            NEIGHBOURS.map(({ name, step, Icon }) => {
              const neighbour = students[index + step];
              // Not `disabled`, which would drop the keyboard's focus at the end of the class.
              return (
                <ActionIcon
                  key={name}
                  aria-label={t(`work.${name}`)}
                  aria-disabled={!neighbour}
                  opacity={neighbour ? 1 : 0.4}
                  onClick={() => neighbour && onOpen(neighbour.id)}
                >
                  <Icon size={20} />
                </ActionIcon>
              );
            })}
          <Drawer.CloseButton aria-label={t('common:close')} data-autofocus size="lg" ms="xs" />
        </Drawer.Header>
        {children}
      </Drawer.Content>
    </Drawer.Root>
  );
}
