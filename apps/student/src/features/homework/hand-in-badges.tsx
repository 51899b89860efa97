import type { HandIn } from '@icc/api';
import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui';
import { UnfinishedBadge } from '../progress/unfinished-badge';

export function LateBadge() {
  const { t } = useTranslation('homework');
  return <Badge icon={ClockAlert} label={t('late')} />;
}

export function HandInBadges({ handIn: { score, isLate } }: { handIn: HandIn }) {
  const { t } = useTranslation(['homework', 'common']);
  const { percent, isFinal } = score;
  const label = percent === null ? t('handedIn') : t('common:percent', { percent });
  return (
    <>
      {isFinal && <Badge tone="primary" icon={Check} label={label} />}
      <UnfinishedBadge score={score} />
      {isLate && <LateBadge />}
    </>
  );
}
