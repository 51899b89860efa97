import { Button } from '@mantine/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { notifyError } from '../../ui';

interface MoreButtonProps {
  query: UseInfiniteQueryResult<unknown, unknown>;
  label: string;
}

export function MoreButton({ query, label }: MoreButtonProps) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="subtle"
      mx="auto"
      my="xs"
      loading={query.isFetchingNextPage}
      onClick={() => void query.fetchNextPage({ throwOnError: true }).catch(notifyError)}
    >
      {label}
    </Button>
  );
}
