import { Button, Group, Stack, Text } from '@mantine/core';
import { BookOpen, HandHelping } from 'lucide-react';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { EmptyState, NoStudentFound, StudentSearch, useStudentSearch } from '../../ui';
import { ProgressGrid } from './progress-grid';
import { Legend } from './standing';
import { useColumns, type OpenWork, type Table } from './table';
import { WorkDrawer } from './work-drawer';

export function ClassProgress({ table }: { table: Table }) {
  const { t } = useTranslation('progress');
  const { id: classId, course } = table.class;
  const columns = useColumns(table);
  const inNeed = useMemo(
    () => table.students.filter(({ concerns }) => concerns.length > 0),
    [table.students],
  );
  const [wantsNarrowing, narrow] = useState(false);
  const isNarrowed = wantsNarrowing && inNeed.length > 0;
  const search = useStudentSearch(isNarrowed ? inNeed : table.students);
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
      <Group gap="xs">
        <StudentSearch search={search} />
        {inNeed.length > 0 && (
          <Button
            aria-pressed={isNarrowed}
            variant={isNarrowed ? 'filled' : 'default'}
            leftSection={<HandHelping size={18} />}
            onClick={() => narrow(!isNarrowed)}
          >
            {t('concerns.title')} ({inNeed.length})
          </Button>
        )}
      </Group>
      {isNarrowed && (
        <Text size="sm" c="dimmed">
          {t('concerns.help')}
        </Text>
      )}
      {search.found.length > 0 ? (
        <ProgressGrid
          key={[search.sought, isNarrowed].join()}
          classId={classId}
          students={search.found}
          columns={columns}
          onOpen={open}
        />
      ) : (
        <NoStudentFound search={search} />
      )}
      <Legend />
      <WorkDrawer
        classId={classId}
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
