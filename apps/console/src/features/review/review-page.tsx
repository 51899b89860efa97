import { Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Page } from '../../ui';
import { Filters, useFilters } from './queue/filters';
import { Queue } from './queue/queue';
import { RefusedWrites, SendingStatus } from './unsent';
import { useWaitingCount } from './waiting';

/** The count changes after every mark, and the rest of the page needn't draw again with it. */
function Waiting() {
  const { t } = useTranslation();
  const count = useWaitingCount(useFilters());
  return (
    <>
      {t('count.waiting', { count })} <SendingStatus />
    </>
  );
}

export function ReviewPage() {
  const { t } = useTranslation('review');
  const filters = useFilters();

  return (
    <Page title={t('title')} subtitle={<Waiting />} actions={<Filters />}>
      <Stack gap="md">
        <RefusedWrites />
        <Queue key={JSON.stringify(filters)} filters={filters} />
      </Stack>
    </Page>
  );
}
