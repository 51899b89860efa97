import { localise } from '@icc/domain';
import { Button, Group, Stack } from '@mantine/core';
import { BookOpen } from 'lucide-react';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useReader } from '../../platform';
import { EmptyState, NoStudentFound, StudentSearch, useStudentSearch } from '../../ui';
import { ProgressGrid } from './progress-grid';
import { Legend } from './standing';
import type { OpenWork, Table } from './table';
import { WorkDrawer } from './work-drawer';

export function ClassProgress({ table }: { table: Table }) {
  const { t } = useTranslation(['progress', 'common']);
  const { course } = table.class;
  const reader = useReader(course.language);
  const search = useStudentSearch(table.students);
  const columns = useMemo(
    () =>
      table.lessons.map((lesson) => ({
        ...lesson,
        title: localise(lesson.title, reader) || t('common:untitledLesson'),
      })),
    [table.lessons, reader, t],
  );
  const [cell, setCell] = useState({ studentId: '', lessonId: '', isOpen: false });
  const open = useCallback<OpenWork>(
    (studentId, lessonId) => setCell({ studentId, lessonId, isOpen: true }),
    [],
  );

  if (columns.length === 0) {
    return (
      <EmptyState icon={BookOpen} title={t('noLessons')} message={t('noLessonsHelp')}>
        <Button component={Link} to={`/courses/${course.id}`}>
          {t('openCourse')}
        </Button>
      </EmptyState>
    );
  }
  return (
    <Stack>
      <Group justify="space-between">
        <StudentSearch search={search} />
        <Legend />
      </Group>
      {search.found.length > 0 ? (
        <ProgressGrid key={search.sought} students={search.found} columns={columns} onOpen={open} />
      ) : (
        <NoStudentFound search={search} />
      )}
      <WorkDrawer
        classId={table.class.id}
        students={search.found}
        studentId={cell.studentId}
        lesson={columns.find(({ id }) => id === cell.lessonId)}
        isOpen={cell.isOpen}
        onOpen={open}
        onClose={() => setCell({ ...cell, isOpen: false })}
      />
    </Stack>
  );
}
