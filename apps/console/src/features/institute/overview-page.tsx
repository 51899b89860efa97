import { Stack, Title } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useInstitute, useQueries, useTeacher } from '../../platform';
import { Loaded, Page } from '../../ui';
import { ClassCards } from '../classes/class-cards';
import { CourseLinks } from '../courses/course-links';
import { OpenNowButton } from '../live/open-now';
import { Checklist } from './checklist';
import { WaitingWork } from './waiting-work';

export function OverviewPage() {
  const { t } = useTranslation(['institute', 'common']);
  const queries = useQueries();
  const { displayName } = useTeacher();
  const { checklist } = useInstitute();
  // Reads the checklist afresh, as its steps are taken on other pages.
  useQuery(queries.institute.institute.queryOptions({ staleTime: 1_000 }));
  const classesQuery = useQuery(queries.classes.classes.queryOptions());
  const courses = useQuery(queries.courses.courses.queryOptions()).data?.courses ?? [];
  // An institute may be content with the neutral theme, so that step keeps nobody on the list.
  const isSetUp = checklist.lesson && checklist.student;

  return (
    <Page
      title={t('greeting', { name: displayName })}
      subtitle={t(isSetUp ? 'glance' : 'firstRun')}
      actions={isSetUp && <OpenNowButton classes={classesQuery.data?.classes ?? []} />}
    >
      {!isSetUp && (
        <Checklist
          firstCourseId={courses[0]?.id}
          firstClassId={classesQuery.data?.classes[0]?.id}
        />
      )}
      <WaitingWork />
      {checklist.class && (
        <Stack component="section" gap="sm">
          <Title order={2} size="h3">
            {t('yourClasses')}
          </Title>
          <Loaded query={classesQuery}>{({ classes }) => <ClassCards classes={classes} />}</Loaded>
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
