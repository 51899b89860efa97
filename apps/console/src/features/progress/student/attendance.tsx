import { ATTENDANCE_MARKS, totalsOf } from '@icc/domain';
import { Button, Group, Paper, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useFormats } from '../../../platform';
import { MARK_LOOKS } from '../../live/attendance/mark-looks';
import type { TermProps } from '../table';
import { Section } from './section';

export function Attendance({ record: { sessions }, student }: TermProps) {
  const { t } = useTranslation('live', { keyPrefix: 'attendance' });
  const formats = useFormats();
  const counts = totalsOf(student).attendance;

  return (
    <Section title={t('label')} emptiness={sessions.length === 0 && t('none')}>
      <Paper withBorder radius="lg" p="min(var(--icc-gutter), 1.25rem)">
        <Stack>
          <Group gap="xs">
            {sessions.map(({ id, startsAt }, at) => {
              const mark = student.attendance[at];
              if (!mark) return null;
              const { Icon, colour } = MARK_LOOKS[mark];
              return (
                <Button
                  key={id}
                  component={Link}
                  to={`/live/attendance/${id}`}
                  aria-label={`${formats.day(startsAt)}, ${t(`marks.${mark}`)}`}
                  variant="light"
                  color={colour}
                  px="sm"
                  leftSection={<Icon size={14} />}
                >
                  {formats.day(startsAt)}
                </Button>
              );
            })}
          </Group>
          <Group gap="0.25rem 1.25rem" c="dimmed">
            {ATTENDANCE_MARKS.filter((mark) => counts[mark] > 0).map((mark) => {
              const { Icon } = MARK_LOOKS[mark];
              return (
                <Group key={mark} gap={6}>
                  <Icon size={14} />
                  <Text size="sm">
                    {t(`marks.${mark}`)} <b>{counts[mark]}</b>
                  </Text>
                </Group>
              );
            })}
          </Group>
        </Stack>
      </Paper>
    </Section>
  );
}
