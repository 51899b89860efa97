import { Stack, Title } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useQueries, useTeacher, useWorkplace } from '../../platform';
import { Page } from '../../ui';
import { ClassCards } from '../classes/class-cards';
import { CourseLinks } from '../courses/course-links';
import { OpenNowButton } from '../live/open-now';
import { Checklist } from './checklist';
import { WaitingWork } from './waiting-work';

export function OverviewPage() {
  const { t } = useTranslation(['institute', 'common']);
  const { displayName } = useTeacher();
  const { checklist, classes, courses } = useWorkplace();
  // Like any page, it is read afresh on each visit: a school's network may block the socket.
  useQuery(useQueries().institute.workplace.queryOptions({ staleTime: 1_000 }));
  // An institute may be content with the neutral theme, so that step keeps nobody on the list.
  const isSetUp = checklist.lesson && checklist.student;

  return (
    <Page
      title={t('greeting', { name: displayName })}
      subtitle={t(isSetUp ? 'glance' : 'firstRun')}
      actions={isSetUp && <OpenNowButton classes={classes} />}
    >
      {!isSetUp && <Checklist />}
      <WaitingWork />
      {checklist.class && (
        <Stack component="section" gap="sm">
          <Title order={2} size="h3">
            {t('yourClasses')}
          </Title>
          <ClassCards classes={classes} />
        </Stack>
      )}
      {courses.length > 0 && (
        <Stack component="section" gap="sm" mt="xs">
          <Title order={2} size="h3">
            {t('common:nav.courses')}
          </Title>
          <CourseLinks courses={courses} />
        </Stack>
      )}
    </Page>
  );
}
