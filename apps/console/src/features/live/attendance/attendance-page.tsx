import type { Outputs } from '@icc/api';
import { Badge, Button, Group, Menu } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { CheckCheck, UserPlus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useClient, useFormats, useQueries, useRouteId } from '../../../platform';
import { ActionsMenu, confirmAction, EmptyState, Loaded, Page, Rows, useWrite } from '../../../ui';
import { AttendanceRow } from './attendance-row';

export function AttendancePage() {
  const sessionId = useRouteId('sessionId');
  const query = useQuery(useQueries().live.attendance.queryOptions({ input: { sessionId } }));
  return <Loaded query={query}>{(register) => <Register {...register} />}</Loaded>;
}

const LIST = '/live?tab=attendance';

function Register({ session, students }: Outputs['live']['attendance']) {
  const { t } = useTranslation(['live', 'common']);
  const { live } = useClient().api;
  const navigate = useNavigate();
  const formats = useFormats();
  const sessionId = session.id;
  const absentIds = students.filter(({ mark }) => mark === 'absent').map(({ id }) => id);
  const attended = students.filter(({ mark }) => mark === 'present' || mark === 'late').length;
  const markRest = useWrite(() =>
    live.markAttendance({ sessionId, studentIds: absentIds, mark: 'present' }),
  );
  const discard = useWrite(() => live.deleteRegister({ sessionId }).then(() => navigate(LIST)));

  const askToDelete = () =>
    confirmAction({
      title: t('attendance.delete'),
      message: t('attendance.deleteHelp'),
      action: t('common:delete'),
      onConfirm: discard.mutate,
    });

  return (
    <Page
      title={session.title || session.className}
      back={{ to: LIST, label: t('attendance.label') }}
      subtitle={
        <Group gap="xs">
          {formats.weekdayTime(session.startsAt)}
          <Badge color="gray">
            {t('attendance.attended', { attended, total: students.length })}
          </Badge>
        </Group>
      }
      actions={
        students.every(({ joinedAt }) => !joinedAt) && (
          <>
            {!session.isOnline && (
              <Button
                leftSection={<CheckCheck size={18} />}
                disabled={absentIds.length === 0}
                loading={markRest.isPending}
                onClick={() => markRest.mutate()}
              >
                {t('attendance.allPresent')}
              </Button>
            )}
            <ActionsMenu name={session.title || session.className}>
              <Menu.Item color="wrong" onClick={askToDelete}>
                {t('attendance.delete')}
              </Menu.Item>
            </ActionsMenu>
          </>
        )
      }
    >
      {students.length === 0 ? (
        <EmptyState
          icon={UserPlus}
          title={t('attendance.nobody')}
          message={t('attendance.nobodyHelp')}
        />
      ) : (
        <Rows label={t('attendance.label')}>
          {students.map((student) => (
            <AttendanceRow key={student.id} session={session} student={student} />
          ))}
        </Rows>
      )}
    </Page>
  );
}
