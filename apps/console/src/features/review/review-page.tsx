import { Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Page } from '../../ui';
import { Filters, useFilters } from './queue/filters';
import { Queue } from './queue/queue';
import { RefusedWrites, SendingStatus } from './unsent';
import { useWaitingCount } from './waiting';

export function ReviewPage() {
  const { t } = useTranslation(['review', 'common']);
  const filters = useFilters();
  const count = useWaitingCount(filters);
  const subtitle = (
    <>
      {t('common:count.waiting', { count })} <SendingStatus />
    </>
  );

  return (
    <Page title={t('title')} subtitle={subtitle} actions={<Filters />}>
      <Stack gap="md">
        <RefusedWrites />
        <Queue key={JSON.stringify(filters)} filters={filters} />
      </Stack>
    </Page>
  );
}
