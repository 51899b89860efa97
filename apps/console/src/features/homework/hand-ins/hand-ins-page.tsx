import type { Outputs } from '@icc/api';
import { Stack } from '@mantine/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import { useQueries, useRouteId } from '../../../platform';
import { Facts, Loaded, Page, Rows, ShowMore } from '../../../ui';
import { StateBadge } from '../../courses/state-badge';
import { StudentDrawer } from '../../progress/student-drawer';
import { HomeworkMenu } from '../homework-menu';
import { useSummary } from '../use-summary';
import { MoveDueTimeButton } from './move-due-time';
import { StudentAnswers } from './student-answers';
import { StudentRow } from './student-row';
import { Tally } from './tally';

export function HandInsPage() {
  const { t } = useTranslation('homework');
  const homeworkId = useRouteId('homeworkId');
  const query = useInfiniteQuery(
    useQueries().homework.handIns.infiniteOptions({
      input: (after: string | undefined) => ({ homeworkId, after }),
      initialPageParam: undefined,
      getNextPageParam: ({ next }) => next,
    }),
  );

  return (
    <Loaded query={query}>
      {({ pages }) =>
        pages[0] && (
          <HandIns {...pages[0]} students={pages.flatMap(({ students }) => students)}>
            <ShowMore query={query} label={t('more')} />
          </HandIns>
        )
      }
    </Loaded>
  );
}

type HandInsProps = Outputs['homework']['handIns'] & { children: ReactNode };

function HandIns({ homework, remindedAt, students, children }: HandInsProps) {
  const { t } = useTranslation('homework');
  const { id, course, state, dueAt, classNames } = homework;
  const { title, facts } = useSummary(homework);
  const [search, setSearch] = useSearchParams();
  const studentId = search.get('student') ?? '';
  const show = (student?: string) =>
    setSearch(student ? { student } : {}, { replace: true, preventScrollReset: true });

  return (
    <Page
      title={title}
      subtitle={<Facts facts={facts} />}
      back={{ to: '/homework', label: t('title') }}
      actions={
        <>
          {state !== 'published' && <StateBadge state={state} />}
          {dueAt && <MoveDueTimeButton homeworkId={id} dueAt={dueAt} />}
          <HomeworkMenu id={id} title={title} />
        </>
      }
    >
      <Stack gap="lg">
        <Tally homework={homework} remindedAt={remindedAt} />
        <Rows label={t('students')}>
          {students.map((student) => (
            <StudentRow key={student.id} student={student} showsClass={classNames.length > 1} />
          ))}
        </Rows>
        {children}
      </Stack>
      <StudentDrawer
        students={students.filter(({ handIn }) => handIn)}
        studentId={studentId}
        subtitle={title}
        isOpen={studentId !== ''}
        onOpen={show}
        onClose={() => show()}
      >
        {studentId && <StudentAnswers homeworkId={id} studentId={studentId} course={course} />}
      </StudentDrawer>
    </Page>
  );
}
