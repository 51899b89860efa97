import type { Outputs } from '@icc/api';
import { BookOpen, ChevronRight } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useCourseTitle } from '../../platform';
import { Khatam, Row, Rows, type RowProps } from '../../ui';

export type ListedCourse = Outputs['courses']['courses']['courses'][number];

export function useCourseRow() {
  const { t } = useTranslation();
  const titleOf = useCourseTitle();
  return (course: ListedCourse): RowProps => ({
    title: titleOf(course),
    to: `/courses/${course.id}`,
    leading: (
      <Khatam>
        <BookOpen size={18} strokeWidth={1.75} />
      </Khatam>
    ),
    facts: [
      t('count.lessons', { count: course.lessonCount }),
      t('count.classes', { count: course.classCount }),
    ],
  });
}

export function CourseLinks({ courses }: { courses: ListedCourse[] }) {
  const { t } = useTranslation();
  const rowOf = useCourseRow();
  return (
    <Rows label={t('nav.courses')}>
      {courses.map((course) => (
        <Row key={course.id} {...rowOf(course)}>
          <ChevronRight size={18} color="var(--icc-muted-text)" />
        </Row>
      ))}
    </Rows>
  );
}
