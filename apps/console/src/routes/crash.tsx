import { Button } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouteError } from 'react-router';
import { useServices } from '../platform';
import { EmptyState } from '../ui';

/** Most often a page's code could not be fetched: the network is down, or the server was updated. */
export function Crash() {
  const { t } = useTranslation();
  const { reportCrash } = useServices();
  const error = useRouteError();
  useEffect(() => reportCrash?.(error), [error, reportCrash]);

  return (
    <EmptyState headingLevel={1} icon={CircleAlert} title={t('loadFailed')} message={t('crashed')}>
      <Button onClick={() => location.reload()}>{t('reload')}</Button>
    </EmptyState>
  );
}
