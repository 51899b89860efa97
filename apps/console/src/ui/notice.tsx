import { Box, Group, Paper, Text } from '@mantine/core';
import { CircleAlert, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface NoticeProps {
  tone: 'wrong' | 'awaiting';
  icon?: LucideIcon;
  title?: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function Notice({ tone, icon: Icon = CircleAlert, title, message, children }: NoticeProps) {
  return (
    <Paper role="alert" px="md" py="sm" bg={`var(--icc-${tone}-tint)`}>
      <Group gap="sm">
        <Group gap="sm" wrap="nowrap" flex="1 1 16rem">
          <Icon size={20} color={`var(--icc-${tone}-text)`} />
          <Box>
            {title && <Text fw={700}>{title}</Text>}
            <Text size="sm">{message}</Text>
          </Box>
        </Group>
        {children && <Group gap="xs">{children}</Group>}
      </Group>
    </Paper>
  );
}
