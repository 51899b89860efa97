import { useQuery } from '@tanstack/react-query';
import { Users } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useQueries } from '../../platform';
import { EmptyState, Loaded, Page } from '../../ui';
import { ArchivedClasses } from '../terms/archived';
import { ClassCards } from './class-cards';
import { NewClassButton } from './new-class';

export function ClassesPage() {
  const { t } = useTranslation(['classes', 'common']);
  const query = useQuery(useQueries().classes.classes.queryOptions());
  const hasClasses = Boolean(query.data?.classes.length);

  return (
    <Page
      title={t('common:nav.classes')}
      subtitle={t('help')}
      actions={hasClasses && <NewClassButton />}
    >
      <Loaded query={query}>
        {({ classes, ...firstPage }) => (
          <>
            {hasClasses ? (
              <ClassCards classes={classes} />
            ) : (
              <EmptyState icon={Users} title={t('none')} message={t('noneHelp')}>
                <NewClassButton />
              </EmptyState>
            )}
            <ArchivedClasses {...firstPage} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
