import { SPACE } from '@icc/theme';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePendingWork, useStudent } from '../../offline';
import { Button, Column, Notice } from '../../ui';
import { UnsentLink } from '../offline/unsent-link';

/** Speaks up only once sending has failed: work that is simply on its way needs no notice. */
export function UnsentWork({ classId }: { classId?: string }) {
  const { t } = useTranslation(['progress', 'common']);
  const { outbox } = useStudent();
  const held = usePendingWork().filter(
    ({ failures, payload }) => failures > 0 && (!classId || payload.classId === classId),
  );
  if (held.length === 0) return null;

  return (
    <Column style={styles.column}>
      {held.some(({ status }) => status === 'refused') ? (
        <Notice tone="wrong" message={t('unsent.refused')}>
          <Button
            variant="outlined"
            tone="wrong"
            icon={RotateCw}
            label={t('common:notSent')}
            onPress={() => held.forEach(({ id }) => outbox.retry(id))}
          />
          <UnsentLink />
        </Notice>
      ) : (
        <Notice icon={CloudUpload} message={t('unsent.waiting')}>
          <UnsentLink />
        </Notice>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ column: { paddingVertical: SPACE.sm } });
