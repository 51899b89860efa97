import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePendingWork, type PendingWrite } from '../../../offline';
import { EmptyState, Notice } from '../../../ui';
import { DeliveryAction, isHeldUp } from '../delivery';
import { uploadsOf } from '../standing';

export function Queued({ title, unsent }: { title: string; unsent: PendingWrite[] }) {
  const { t } = useTranslation('work', { keyPrefix: 'result' });
  const held = unsent.some(({ status }) => status === 'refused') ? 'refused' : 'queued';
  return (
    <EmptyState icon={CloudUpload} title={title} message={t(isHeldUp(unsent) ? held : 'sending')}>
      <View style={styles.centred}>
        <DeliveryAction unsent={unsent} />
      </View>
    </EmptyState>
  );
}

export function UploadsNotice({ workId }: { workId: string }) {
  const { t } = useTranslation('work');
  const uploads = uploadsOf(workId, usePendingWork());
  if (uploads.length === 0) return null;
  return (
    <Notice icon={CloudUpload} message={t('result.uploading')}>
      <DeliveryAction unsent={uploads} />
    </Notice>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center' } });
