import type { RosterEntry } from '@icc/api';
import { Button, Group, Paper, Text } from '@mantine/core';
import { Mic, MicOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../../platform';
import { Khatam } from '../../../ui';
import { useCommand } from './use-command';

interface FloorProps {
  sessionId: string;
  student: RosterEntry;
  /** Tools for hearing this student recite. */
  children?: ReactNode;
}

export function Floor({ sessionId, student, children }: FloorProps) {
  const { t } = useTranslation('live', { keyPrefix: 'floor' });
  const giveFloor = useCommand(useClient().api.live.giveFloor);
  const silence = student.isPresent ? 'muted' : 'away';

  return (
    <Paper
      component="section"
      aria-label={t('label')}
      radius="lg"
      p="sm"
      bg="var(--icc-primary-tint)"
    >
      <Group gap="sm">
        <Khatam variant={student.isSpeaking ? 'filled' : 'outlined'}>
          {student.isSpeaking ? <Mic size={18} /> : <MicOff size={18} />}
        </Khatam>
        <Text component="div" role="status" flex="1 1 7rem">
          <Text fw={700}>
            <bdi>{student.displayName}</bdi>
          </Text>
          <Text size="sm">{t(student.isSpeaking ? 'speaking' : silence)}</Text>
        </Text>
        <Button variant="default" px="sm" onClick={() => giveFloor({ sessionId, studentId: null })}>
          {t('takeBack')}
        </Button>
      </Group>
      {children}
    </Paper>
  );
}
