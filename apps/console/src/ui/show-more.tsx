import { Button } from '@mantine/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { notifyError } from './notify';

interface ShowMoreProps {
  query: Pick<
    UseInfiniteQueryResult<unknown, unknown>,
    'hasNextPage' | 'isFetchingNextPage' | 'fetchNextPage'
  >;
  label: string;
}

export function ShowMore({ query, label }: ShowMoreProps) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="default"
      mx="auto"
      my="xs"
      loading={query.isFetchingNextPage}
      onClick={() => void query.fetchNextPage({ throwOnError: true }).catch(notifyError)}
    >
      {label}
    </Button>
  );
}
