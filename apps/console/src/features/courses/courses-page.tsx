import { useQuery } from '@tanstack/react-query';
import { BookOpen } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useQueries } from '../../platform';
import { EmptyState, Loaded, Page } from '../../ui';
import { CourseList } from './course-list';
import { NewCourseButton } from './new-course';

export function CoursesPage() {
  const { t } = useTranslation(['courses', 'common']);
  const query = useQuery(useQueries().courses.courses.queryOptions());
  const hasCourses = Boolean(query.data?.courses.length);

  return (
    <Page
      title={t('common:nav.courses')}
      subtitle={t('help')}
      actions={hasCourses && <NewCourseButton />}
    >
      <Loaded query={query}>
        {({ courses }) =>
          hasCourses ? (
            <CourseList courses={courses} />
          ) : (
            <EmptyState icon={BookOpen} title={t('none')} message={t('noneHelp')}>
              <NewCourseButton />
            </EmptyState>
          )
        }
      </Loaded>
    </Page>
  );
}
