import type { ProgressCell } from '@icc/domain';
import { Group, Text } from '@mantine/core';
import { Check, CircleDashed, Hourglass, Minus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import styles from './standing.module.css';

const ICONS = {
  notStarted: Minus,
  inProgress: CircleDashed,
  completed: Check,
  awaiting: Hourglass,
};
type Standing = keyof typeof ICONS;

export const STARS = { notStarted: 'outlined', inProgress: 'tinted', completed: 'filled' } as const;

export function standingOf(cell: ProgressCell): Standing {
  if (!cell) return 'notStarted';
  const [status, , awaitsTeacher] = cell;
  return awaitsTeacher ? 'awaiting' : status;
}

/** Coloured by status and never by score, so that the table ranks nobody. */
export function StandingMark({ standing, score }: { standing: Standing; score?: string }) {
  const Icon = ICONS[standing];
  return (
    <span className={styles.mark} data-standing={standing}>
      <Icon size={14} strokeWidth={2.25} />
      {score}
    </span>
  );
}

export function Legend() {
  const { t } = useTranslation('progress');
  return (
    <Group gap="0.25rem 1rem">
      {(['notStarted', 'inProgress', 'completed', 'awaiting'] as const).map((standing) => (
        <Group key={standing} gap={6}>
          <StandingMark standing={standing} />
          <Text size="xs" c="dimmed">
            {t(`standing.${standing}`)}
          </Text>
        </Group>
      ))}
    </Group>
  );
}
