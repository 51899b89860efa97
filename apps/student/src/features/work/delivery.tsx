import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { useStudent, type PendingWrite } from '../../offline';
import { Badge, Button } from '../../ui';

interface UnsentProps {
  unsent: readonly PendingWrite[];
}

export const hasFailed = ({ type, status, failures }: PendingWrite) =>
  status === 'refused' || (type === 'uploadTake' && status === 'waiting' && failures > 0);

/** Work that is simply on its way needs no notice. */
export const isHeldUp = (unsent: readonly PendingWrite[]): boolean =>
  unsent.some(({ failures }) => failures > 0);

export function DeliveryBadge({ unsent }: UnsentProps) {
  const { t } = useTranslation();
  if (unsent.some(hasFailed)) return <Badge tone="wrong" icon={CircleAlert} label={t('notSent')} />;
  return isHeldUp(unsent) && <Badge icon={CloudUpload} label={t('waitingToSend')} />;
}

/** The same, where there is room to act on it. */
export function DeliveryAction({ unsent }: UnsentProps) {
  const { t } = useTranslation();
  const { outbox } = useStudent();
  if (!unsent.some(hasFailed)) return <DeliveryBadge unsent={unsent} />;
  return (
    <Button
      variant="outlined"
      tone="wrong"
      icon={RotateCw}
      label={t('notSent')}
      onPress={() => unsent.forEach(({ id }) => outbox.retry(id))}
    />
  );
}
