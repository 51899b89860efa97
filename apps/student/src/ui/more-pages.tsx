import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Column } from './column';
import { Notice } from './notice';

interface MorePagesProps {
  label: string;
  /** Whether anything follows the first page, which is the one kept on the device. */
  hasSecond: boolean;
  later: UseInfiniteQueryResult;
}

/** Ends a list whose later pages are fetched when asked for. */
export function MorePages({ label, hasSecond, later }: MorePagesProps) {
  const { t } = useTranslation();
  if (!(later.data ? later.hasNextPage : hasSecond)) return null;
  return (
    <Column>
      {later.isError && <Notice message={t('failure.unreachable.message')} />}
      <Button
        variant="plain"
        label={label}
        isBusy={later.isFetching}
        onPress={() => void later.fetchNextPage()}
      />
    </Column>
  );
}
