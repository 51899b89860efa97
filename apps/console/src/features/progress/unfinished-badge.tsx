import type { Submission } from '@icc/api';
import { Badge } from '@mantine/core';
import { Hourglass, Repeat } from 'lucide-react';
import { useTranslation } from 'react-i18next';

/** Says whose turn it is, while a score isn't final. */
export function UnfinishedBadge({ score: { isHandedBack } }: Pick<Submission, 'score'>) {
  const { t } = useTranslation(['progress', 'review']);
  const Icon = isHandedBack ? Repeat : Hourglass;
  return (
    <Badge color="awaiting" leftSection={<Icon size={14} />}>
      {t(isHandedBack ? 'review:handedBack' : 'standing.awaiting')}
    </Badge>
  );
}
