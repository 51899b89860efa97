import { Paper, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

interface PanelProps {
  title: string;
  help?: string;
  children: ReactNode;
}

/** A titled group of fields. */
export function Panel({ title, help, children }: PanelProps) {
  return (
    <Paper component="section" withBorder radius="lg" p="min(var(--icc-gutter), 1.5rem)">
      <Title order={2} size="h3">
        {title}
      </Title>
      {help && (
        <Text size="sm" c="dimmed" mt={2}>
          {help}
        </Text>
      )}
      <Stack mt="md">{children}</Stack>
    </Paper>
  );
}
