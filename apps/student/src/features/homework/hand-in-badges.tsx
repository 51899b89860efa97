import type { HandIn } from '@icc/api';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui';
import { UnfinishedBadge } from '../progress/unfinished-badge';

export function LateBadge() {
  const { t } = useTranslation('homework');
  return <Badge icon={ClockAlert} label={t('late')} />;
}

export function HandInBadges({ handIn: { score, isLate } }: { handIn: HandIn }) {
  const { t } = useTranslation('homework');
  const { percent, isFinal } = score;
  const label = percent === null ? t('handedIn') : t('score', { percent });
  return (
    <>
      {isFinal && <Badge label={label} />}
      <UnfinishedBadge score={score} />
      {isLate && <LateBadge />}
    </>
  );
}
