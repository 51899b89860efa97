import { Paper } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { PenLine } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useCourseTitle, useQueries, useRouteId } from '../../platform';
import { EmptyState, Loaded, Page, SaveNotice, SaveStatus, WithAside } from '../../ui';
import { CourseDetails } from './course-details';
import { LessonList } from './lesson-list';
import { NewLessonButton } from './new-lesson';
import { useCourseDetails, type CourseWithLessons } from './use-course-details';

export function CoursePage() {
  const courseId = useRouteId('courseId');
  const query = useQuery(useQueries().courses.course.queryOptions({ input: { courseId } }));
  return <Loaded query={query}>{(read) => <Course key={courseId} read={read} />}</Loaded>;
}

function Course({ read }: { read: CourseWithLessons }) {
  const { t } = useTranslation(['courses', 'common']);
  const { course, lessons } = read;
  const titleOf = useCourseTitle();
  const autosave = useCourseDetails(read);
  const addLesson = <NewLessonButton course={course} />;

  return (
    <Page
      title={titleOf(autosave.value) || titleOf(course)}
      subtitle={t('common:count.lessons', { count: lessons.length })}
      back={{ to: '/courses', label: t('all') }}
      actions={
        <>
          <SaveStatus status={autosave.status} />
          {lessons.length > 0 && addLesson}
        </>
      }
    >
      <SaveNotice autosave={autosave} />
      <WithAside aside={<CourseDetails value={autosave.value} onChange={autosave.setValue} />}>
        {lessons.length > 0 ? (
          <LessonList course={course} lessons={lessons} />
        ) : (
          <Paper withBorder radius="lg">
            <EmptyState icon={PenLine} title={t('lessons.none')} message={t('lessons.noneHelp')}>
              {addLesson}
            </EmptyState>
          </Paper>
        )}
      </WithAside>
    </Page>
  );
}
