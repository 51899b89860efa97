import { isRefusal, UnreachableError } from '@icc/api';
import { Button, Group, Skeleton, Stack } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { CircleAlert, SearchX, WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { errorMessage } from '../platform';
import { EmptyState } from './empty-state';

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <Stack
      role="status"
      aria-label={t('loading')}
      gap="lg"
      w="100%"
      maw="72rem"
      mx="auto"
      p="var(--icc-gutter)"
    >
      {['55%', '40%', '48%'].map((width) => (
        <Group key={width} wrap="nowrap">
          <Skeleton circle height={44} />
          <Stack gap="xs" flex={1}>
            <Skeleton height={14} width={width} />
            <Skeleton height={10} width="25%" />
          </Stack>
        </Group>
      ))}
    </Stack>
  );
}

export function NotFoundState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      headingLevel={1}
      icon={SearchX}
      title={t('notFound')}
      message={t('refusals.NOT_FOUND')}
    >
      <Button component={Link} to="/">
        {t('toOverview')}
      </Button>
    </EmptyState>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const isOffline = error instanceof UnreachableError;
  return (
    <div role="alert">
      <EmptyState
        headingLevel={1}
        icon={isOffline ? WifiOff : CircleAlert}
        title={t(isOffline ? 'noConnection' : 'loadFailed')}
        message={errorMessage(error)}
      >
        <Button onClick={onRetry}>{t('retry')}</Button>
      </EmptyState>
    </div>
  );
}

interface LoadedProps<T> {
  query: UseQueryResult<T, unknown>;
  children: (data: T) => ReactNode;
}

/** Draws a query's data, and keeps it on screen when a later fetch fails. */
export function Loaded<T>({ query, children }: LoadedProps<T>) {
  if (isRefusal(query.error, 'NOT_FOUND', 'INVALID_INPUT')) return <NotFoundState />;
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return <LoadingState />;
}
