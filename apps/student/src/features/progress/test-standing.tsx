import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import type { ShownLesson } from '../../offline';
import { Badge } from '../../ui';
import { UnfinishedBadge } from './unfinished-badge';

/** A lesson's latest test score, or what stands between the student and it. */
export function TestStanding({ lesson: { score, unsent } }: { lesson: ShownLesson }) {
  const { t } = useTranslation(['progress', 'common']);
  if (unsent === 'waitingTest')
    return <Badge icon={CloudUpload} label={t('common:waitingToSend')} />;

  return (
    <>
      {typeof score?.percent === 'number' && (
        <Badge label={t(score.isFinal ? 'score' : 'scoreSoFar', { percent: score.percent })} />
      )}
      {score && <UnfinishedBadge score={score} />}
      {unsent === 'refused' && <Badge tone="wrong" icon={CircleAlert} label={t('notSent')} />}
    </>
  );
}
