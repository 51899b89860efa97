import { Anchor, Tabs } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { UserPlus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useCourseTitle, useQueries, useRouteId } from '../../platform';
import { EmptyState, Loaded, Page, useTab } from '../../ui';
import { ClassProgress } from '../progress/class-progress';
import { ReportsMenu } from '../progress/reports-menu';
import { ArchivedNotice } from '../terms/archived';
import { ClassActions } from './class-actions';
import { ClassCode } from './class-code';
import { Roster } from './roster';

export function ClassPage() {
  const { t } = useTranslation(['classes', 'common']);
  const classId = useRouteId('classId');
  const titleOf = useCourseTitle();
  const query = useQuery(useQueries().progress.progressTable.queryOptions({ input: { classId } }));
  const tab = useTab('progress', 'students');

  return (
    <Loaded query={query}>
      {(table) => (
        <Page
          wide
          title={table.class.name}
          back={{ to: '/classes', label: t('all') }}
          subtitle={
            <>
              <Anchor component={Link} to={`/courses/${table.class.course.id}`} underline="always">
                <bdi>{titleOf(table.class.course)}</bdi>
              </Anchor>
              {` · ${t('common:count.students', { count: table.class.studentCount })}`}
            </>
          }
          actions={
            <>
              <ReportsMenu table={table} />
              <ClassActions taught={table.class} />
            </>
          }
        >
          {table.class.isArchived ? (
            <ArchivedNotice classId={classId} />
          ) : (
            <ClassCode taught={table.class} />
          )}
          {table.students.length === 0 ? (
            <EmptyState icon={UserPlus} title={t('roster.none')} message={t('roster.noneHelp')} />
          ) : (
            <Tabs {...tab}>
              <Tabs.List mb="md">
                <Tabs.Tab value="progress">{t('progress')}</Tabs.Tab>
                <Tabs.Tab value="students">{t('roster.label')}</Tabs.Tab>
              </Tabs.List>
              <Tabs.Panel value="progress">
                <ClassProgress table={table} />
              </Tabs.Panel>
              <Tabs.Panel value="students">
                <Roster classId={classId} />
              </Tabs.Panel>
            </Tabs>
          )}
        </Page>
      )}
    </Loaded>
  );
}
