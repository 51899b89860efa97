import { Tabs } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Users } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useQueries, useWorkplace } from '../../platform';
import { EmptyState, Loaded, Page, useTab } from '../../ui';
import { NewClassButton } from '../classes/new-class';
import { HeldSessions } from './attendance/held-sessions';
import { NewRegisterButton } from './attendance/new-register';
import { NotSetUp } from './not-set-up';
import { OpenNowButton } from './open-now';
import { ComingSessions } from './timetable/coming-sessions';
import { ScheduleButton } from './timetable/schedule';

export function LivePage() {
  const { t } = useTranslation('live');
  const coming = useQuery(useQueries().live.comingSessions.queryOptions());
  const { classes } = useWorkplace();
  const tab = useTab('coming', 'attendance');

  const actions = classes.length > 0 && (
    <>
      {tab.value === 'coming' ? (
        <ScheduleButton classes={classes} />
      ) : (
        <NewRegisterButton classes={classes} />
      )}
      {coming.data?.isSetUp && <OpenNowButton classes={classes} />}
    </>
  );

  return (
    <Page title={t('title')} subtitle={t('subtitle')} actions={actions}>
      {coming.data?.isSetUp === false && <NotSetUp />}
      {classes.length === 0 ? (
        <EmptyState icon={Users} title={t('needsClass')} message={t('needsClassHelp')}>
          <NewClassButton />
        </EmptyState>
      ) : (
        <Tabs {...tab}>
          <Tabs.List mb="md">
            <Tabs.Tab value="coming">{t('coming.label')}</Tabs.Tab>
            <Tabs.Tab value="attendance">{t('attendance.label')}</Tabs.Tab>
          </Tabs.List>
          <Tabs.Panel value="coming">
            <Loaded query={coming}>{(timetable) => <ComingSessions {...timetable} />}</Loaded>
          </Tabs.Panel>
          <Tabs.Panel value="attendance">
            <HeldSessions />
          </Tabs.Panel>
        </Tabs>
      )}
    </Page>
  );
}
