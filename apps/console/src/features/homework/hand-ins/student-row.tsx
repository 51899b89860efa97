import type { HandIn, Outputs } from '@icc/api';
import { Badge, Group } from '@mantine/core';
import { Check, ClockAlert } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../platform';
import { initialOf, Khatam, Row } from '../../../ui';
import { UnfinishedBadge } from '../../progress/unfinished-badge';

export function LateBadge() {
  const { t } = useTranslation('homework');
  return (
    <Badge color="wrong" leftSection={<ClockAlert size={14} />}>
      {t('late')}
    </Badge>
  );
}

export function HandInBadges({ score, isLate }: Pick<HandIn, 'score' | 'isLate'>) {
  const { t } = useTranslation('homework');
  const formats = useFormats();
  return (
    <Group gap="xs">
      {isLate && <LateBadge />}
      {score.isFinal ? (
        <Badge leftSection={<Check size={14} />}>
          {score.percent === null ? t('handedIn') : formats.percent(score.percent)}
        </Badge>
      ) : (
        <UnfinishedBadge score={score} />
      )}
    </Group>
  );
}

interface StudentRowProps {
  student: Outputs['homework']['handIns']['students'][number];
  showsClass: boolean;
}

export function StudentRow({
  student: { id, displayName, className, handIn },
  showsClass,
}: StudentRowProps) {
  const { t } = useTranslation(['homework', 'progress']);
  const formats = useFormats();
  const status = handIn
    ? t('progress:work.finished', { time: formats.dateTime(handIn.finishedAt) })
    : t('notHandedIn');

  return (
    <Row
      title={displayName}
      to={handIn ? `?student=${id}` : undefined}
      facts={showsClass ? [status, className] : [status]}
      leading={<Khatam variant={handIn ? 'filled' : 'outlined'}>{initialOf(displayName)}</Khatam>}
      badge={handIn && <HandInBadges {...handIn} />}
    />
  );
}
