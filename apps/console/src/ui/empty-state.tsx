import { Group, Stack, Text, Title } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { Khatam } from './khatam';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** 1 where it takes the place of a page. */
  headingLevel?: 1 | 2;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  headingLevel = 2,
  children,
}: EmptyStateProps) {
  return (
    <Stack align="center" ta="center" gap="xs" maw={460} mx="auto" px="md" py={48}>
      <Khatam size={88}>
        <Icon size={32} strokeWidth={1.5} />
      </Khatam>
      <Title order={headingLevel} size="h3" mt="sm">
        {title}
      </Title>
      <Text c="dimmed" textWrap="balance">
        {message}
      </Text>
      {children && (
        <Group justify="center" mt="sm">
          {children}
        </Group>
      )}
    </Stack>
  );
}
