import type { ReceivedSubmission } from '@icc/api';
import { Badge, Box, Group, Text, VisuallyHidden } from '@mantine/core';
import { Check, Hourglass } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../platform';
import { Khatam } from '../../ui';
import { UnfinishedBadge } from './unfinished-badge';

/** A longer wait between finishing and arriving means that the test was sat offline. */
const PROMPT_MS = 5 * 60_000;

interface SittingSummaryProps {
  sitting: ReceivedSubmission;
  /** Where there is a due time, even a minute between them may matter. */
  showsBothTimes?: boolean;
  badge?: ReactNode;
}

export function SittingSummary({ sitting, showsBothTimes = false, badge }: SittingSummaryProps) {
  const { score, finishedAt, receivedAt, items } = sitting;
  const { t } = useTranslation('progress');
  const formats = useFormats();
  const percent = score.percent === null ? null : formats.percent(score.percent);
  const right = items.filter(({ attempt }) => attempt.outcome === 'right').length;
  const Icon = score.isFinal ? Check : Hourglass;

  return (
    <Group>
      <Khatam size={72}>
        {percent ? (
          <Text span fz={16} fw={700}>
            {percent}
          </Text>
        ) : (
          <Icon />
        )}
      </Khatam>
      <Box flex="1 1 10rem">
        <VisuallyHidden>{percent}</VisuallyHidden>
        <Group gap="xs">
          {items.length > 0 && (
            <Text fw={700}>{t('work.tally', { right, total: items.length })}</Text>
          )}
          {badge}
          {!score.isFinal && <UnfinishedBadge score={score} />}
        </Group>
        <Text size="sm" c="dimmed">
          {t('work.finished', { time: formats.dateTime(finishedAt) })}
        </Text>
        {(showsBothTimes || Date.parse(receivedAt) - Date.parse(finishedAt) > PROMPT_MS) && (
          <Text size="sm" c="dimmed">
            {t('work.received', { time: formats.dateTime(receivedAt) })}
          </Text>
        )}
      </Box>
    </Group>
  );
}

export function WorkLabel({ name }: { name: 'surplus' | 'late' }) {
  const { t } = useTranslation('progress');
  return (
    <Group gap="xs" align="baseline" wrap="nowrap">
      <Badge color="awaiting">{t(`work.${name}`)}</Badge>
      <Text size="sm" c="dimmed">
        {t(`work.${name}Help`)}
      </Text>
    </Group>
  );
}
