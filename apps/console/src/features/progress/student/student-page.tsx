import { totalsOf } from '@icc/domain';
import { Badge, Button, Group, SimpleGrid, Stack } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { HandHelping, MessageCircle, ScrollText } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useFormats, useQueries, useRouteId } from '../../../platform';
import { Loaded, Notice, Page } from '../../../ui';
import type { TermProps } from '../table';
import { useConcerns } from '../use-concerns';
import { Attendance } from './attendance';
import { Figures } from './figures';
import { Homework } from './homework';
import { Lessons } from './lessons';
import { Memorisation } from './memorisation';

function StudentTerm(term: TermProps) {
  const { t } = useTranslation(['progress', 'classes']);
  const formats = useFormats();
  const { id: classId, name: className } = term.record.class;
  const { id, displayName, status, joinedAt, concerns } = term.student;
  const reasons = useConcerns(concerns);

  return (
    <Page
      title={displayName}
      back={{ to: `/classes/${classId}`, label: className }}
      subtitle={
        <Group gap="xs">
          {t('classes:roster.joined', { date: formats.date(joinedAt) })}
          {status !== 'active' && (
            <Badge color="gray">{t(`classes:roster.status.${status}`)}</Badge>
          )}
        </Group>
      }
      actions={
        <>
          <Button
            component={Link}
            to={`/messages/${classId}/${id}`}
            variant="default"
            leftSection={<MessageCircle size={18} />}
          >
            {t('page.message')}
          </Button>
          <Button
            component={Link}
            to={`/classes/${classId}/reports?student=${id}`}
            leftSection={<ScrollText size={18} />}
          >
            {t('page.report')}
          </Button>
        </>
      }
    >
      {reasons.length > 0 && (
        <Notice
          tone="awaiting"
          icon={HandHelping}
          title={t('concerns.title')}
          message={reasons.join(' · ')}
        />
      )}
      <Figures totals={totalsOf(term.student)} />
      <SimpleGrid cols={{ base: 1, lg: 2 }} spacing="lg" verticalSpacing="lg">
        <Lessons {...term} />
        <Stack gap="lg">
          <Memorisation {...term} />
          <Homework {...term} />
          <Attendance {...term} />
        </Stack>
      </SimpleGrid>
    </Page>
  );
}

export function StudentPage() {
  const input = { classId: useRouteId('classId'), studentId: useRouteId('studentId') };
  const query = useQuery(useQueries().progress.classRecord.queryOptions({ input }));
  return (
    <Loaded query={query}>
      {(record) =>
        record.students.map((student) => <StudentTerm key={student.id} {...{ record, student }} />)
      }
    </Loaded>
  );
}
