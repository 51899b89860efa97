import { Button } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui';

/** Most often a page's code could not be fetched: the network is down, or the server was updated. */
export function Crash() {
  const { t } = useTranslation();
  return (
    <EmptyState headingLevel={1} icon={CircleAlert} title={t('loadFailed')} message={t('crashed')}>
      <Button onClick={() => location.reload()}>{t('reload')}</Button>
    </EmptyState>
  );
}
