import type { Outputs } from '@icc/api';
import { ATTENDANCE_MARKS, type AttendanceMark } from '@icc/domain';
import { Avatar, SegmentedControl } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useClient, useFormats } from '../../../platform';
import { Row, useWrite } from '../../../ui';
import { MARK_LOOKS } from './mark-looks';

type Register = Outputs['live']['attendance'];

export function AttendanceRow(props: {
  session: Register['session'];
  student: Register['students'][number];
}) {
  const { session, student } = props;
  const { t } = useTranslation('live');
  const { api } = useClient();
  const formats = useFormats();
  const write = useWrite(
    (mark: AttendanceMark) =>
      api.live.markAttendance({ sessionId: session.id, studentIds: [student.id], mark }),
    `attendance:${student.id}`,
  );
  const shown = write.isPending ? write.variables : student.mark;
  const { Icon, colour } = MARK_LOOKS[shown];

  const recorded = student.joinedAt
    ? [
        t('attendance.joinedAt', { time: formats.clock(student.joinedAt) }),
        t('minutes', { count: student.minutes }),
      ]
    : [t('attendance.didNotJoin')];
  const corrected = student.isCorrected ? [t('attendance.corrected')] : [];

  return (
    <Row
      title={student.displayName}
      facts={session.isOnline ? [...recorded, ...corrected] : undefined}
      leading={
        <Avatar aria-hidden color={colour} visibleFrom="xs">
          <Icon size={20} />
        </Avatar>
      }
      badge={
        <SegmentedControl<AttendanceMark>
          aria-label={student.displayName}
          withItemsBorders={false}
          w={{ base: '100%', xs: 'auto' }}
          data={ATTENDANCE_MARKS.map((value) => ({ value, label: t(`attendance.marks.${value}`) }))}
          value={shown}
          onChange={(mark) => write.mutate(mark)}
        />
      }
    />
  );
}
