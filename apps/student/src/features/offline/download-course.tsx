import { SIZE, SPACE } from '@icc/theme';
import { useQuery } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import DownloadIcon from 'lucide-react-native/icons/download';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DiskFullError } from '../../device/files/disk-full';
import {
  Button,
  Column,
  ConfirmSheet,
  Icon,
  IconButton,
  Notice,
  ProgressBar,
  Text,
} from '../../ui';
import { KeepAwake } from '../../ui/media';
import { useStudent } from '../../offline';
import { courseCopyQuery, holdsAll } from './course-copy';
import { useCourseDownload, type Download } from './use-course-download';
import { useSize } from './use-size';

function Fetching({ plan, bytes, stop }: Extract<Download, { phase: 'fetching' }>) {
  const { t } = useTranslation('offline', { keyPrefix: 'download' });
  const size = useSize();
  return (
    <View style={styles.row}>
      <KeepAwake />
      <View style={styles.fill}>
        <Text variant="caption" tone="muted">
          {t('progress', { done: size(bytes), total: size(plan.bytes) })}
        </Text>
        <ProgressBar label={t('action')} percent={(100 * bytes) / Math.max(plan.bytes, 1)} />
      </View>
      <IconButton icon={X} label={t('stop')} onPress={stop} />
    </View>
  );
}

interface DownloadCourseProps {
  classId: string;
  lessons: readonly { id: string }[];
}

function Offer({ classId, lessons }: DownloadCourseProps) {
  const { t } = useTranslation('offline', { keyPrefix: 'download' });
  const { data: copy, isPending } = useQuery(courseCopyQuery(useStudent(), classId));
  const { download, measure } = useCourseDownload(classId);

  if (isPending) return <View style={styles.row} />;
  if (download?.phase === 'fetching') return <Fetching {...download} />;
  if (copy && holdsAll(copy, lessons)) {
    return (
      <View role="status" style={styles.row}>
        <Icon icon={CircleCheck} size={20} tone="right" />
        <Text size={15} tone="muted" style={styles.fill}>
          {t('done')}
        </Text>
      </View>
    );
  }

  return (
    <>
      {download?.phase === 'failed' && (
        <Notice
          tone="wrong"
          message={t(download.error instanceof DiskFullError ? 'diskFull' : 'cutShort')}
        />
      )}
      <Button
        variant="tinted"
        icon={DownloadIcon}
        label={t(copy ? 'update' : 'action')}
        isBusy={download?.phase === 'sizing'}
        onPress={measure}
        style={styles.button}
      />
    </>
  );
}

/** Says what a course will cost, fetches it, and then shows that it is on the device. */
export function DownloadCourse(props: DownloadCourseProps) {
  const { t } = useTranslation('offline', { keyPrefix: 'download' });
  const size = useSize();
  const { download, start, dismiss } = useCourseDownload(props.classId);
  const plan = download && 'plan' in download ? download.plan : undefined;
  if (props.lessons.length === 0) return null;

  return (
    <Column style={styles.column}>
      <Offer {...props} />
      {plan && (
        <ConfirmSheet
          isOpen={download?.phase === 'asking'}
          title={t('title')}
          message={t('message')}
          confirmLabel={t('confirm', { size: size(plan.bytes) })}
          onConfirm={() => start(plan)}
          onClose={dismiss}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACE.sm, paddingVertical: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, minHeight: SIZE.target },
  fill: { flex: 1, gap: SPACE.xs },
  button: { minHeight: SIZE.target },
});
