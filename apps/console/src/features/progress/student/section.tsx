import { Paper, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useSearchParams } from 'react-router';

interface SectionProps {
  title: string;
  /** Said in place of its content. */
  emptiness?: string | false;
  children: ReactNode;
}

export function Section({ title, emptiness, children }: SectionProps) {
  return (
    <Stack component="section" gap="xs">
      <Title order={2} size="h3">
        {title}
      </Title>
      {emptiness ? (
        <Paper withBorder radius="lg" p="lg">
          <Text c="dimmed">{emptiness}</Text>
        </Paper>
      ) : (
        children
      )}
    </Stack>
  );
}

/** The row whose answers are open is in the address, so that it can be linked to. */
export function useOpened<Row extends { id: string }>(name: string, rows: Row[]) {
  const [search, setSearch] = useSearchParams();
  const close = () => setSearch({}, { replace: true, preventScrollReset: true });
  return [rows.find(({ id }) => id === search.get(name)), close] as const;
}
