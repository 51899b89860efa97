import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@icc/domain';
import { Button, Group, NativeSelect, Paper, Stack } from '@mantine/core';
import { useSetState } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { Printer, UserPlus } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import { useQueries, useRouteId } from '../../../platform';
import { EmptyState, Loaded, Page, Panel, useStudentSearch } from '../../../ui';
import { Printed } from '../../../ui/printed';
import type { ClassRecord } from '../table';
import { InDaylight } from './in-daylight';
import { RemarkField } from './remark-field';
import { Report } from './report';
import { StudentStepper } from './student-stepper';
import { usePrinting } from './use-printing';

function Reports({ record }: { record: ClassRecord }) {
  const { t } = useTranslation(['progress', 'classes']);
  const askedFor = useSearchParams()[0].get('student');
  const [studentId, setStudentId] = useState(askedFor);
  const { isWholeClass, printing } = usePrinting();
  const [language, setLanguage] = useState<Language>();
  // What is typed is printed, even before it is saved.
  const [typed, setTyped] = useSetState<Record<string, string>>({});

  const students = useStudentSearch(record.students).found.filter(
    ({ id, status }) => status === 'active' || id === askedFor,
  );
  const shown = students.find(({ id }) => id === studentId) ?? students[0];
  if (!shown) {
    const [title, message] = [t('classes:roster.none'), t('classes:roster.noneHelp')];
    return <EmptyState icon={UserPlus} title={title} message={message} />;
  }

  const reportOf = (student: typeof shown) => (
    <Report
      key={student.id}
      record={record}
      student={student}
      language={language ?? student.language}
      remark={typed[student.id] ?? student.remark.text}
    />
  );

  return (
    <Group align="start" gap="lg">
      <Stack gap="lg" flex="1 1 18rem" miw={0}>
        <Panel title={t('student')}>
          <StudentStepper students={students} value={shown.id} onChange={setStudentId} />
          <RemarkField key={shown.id} classId={record.class.id} student={shown} onType={setTyped} />
        </Panel>
        <Panel title={t('classes:card.paper')} help={t('report.pdf')}>
          <NativeSelect
            label={t('report.language')}
            data={[
              { value: '', label: t('report.ownLanguage') },
              ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
            ]}
            value={language ?? ''}
            onChange={({ target }) => setLanguage(LANGUAGES.find((code) => code === target.value))}
          />
          <Stack gap="xs">
            {[false, true].map((whole) => (
              <Button
                key={String(whole)}
                variant={whole === !askedFor ? 'filled' : 'default'}
                leftSection={<Printer size={18} />}
                loading={printing.isPending && printing.variables === whole}
                onClick={() => printing.mutate(whole)}
              >
                {whole ? t('report.all', { total: students.length }) : t('report.one')}
              </Button>
            ))}
          </Stack>
        </Panel>
      </Stack>

      <Paper withBorder radius="sm" p="min(3vw, 8mm)" bg="white" flex="100 1 34rem" miw={0}>
        <InDaylight>{reportOf(shown)}</InDaylight>
      </Paper>
      <Printed>
        <InDaylight>{(isWholeClass ? students : [shown]).map(reportOf)}</InDaylight>
      </Printed>
    </Group>
  );
}

export function ReportPage() {
  const { t } = useTranslation('progress');
  const classId = useRouteId('classId');
  const query = useQuery(useQueries().progress.classRecord.queryOptions({ input: { classId } }));

  return (
    <Loaded query={query}>
      {(record) => (
        <Page
          title={t('report.title')}
          subtitle={t('report.help')}
          back={{ to: `/classes/${classId}`, label: record.class.name }}
        >
          <Reports record={record} />
        </Page>
      )}
    </Loaded>
  );
}
