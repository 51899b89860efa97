import { MessageCircle } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { useInstitute } from '../../platform';
import { EmptyState } from '../../ui';
import { Inbox } from './inbox';
import styles from './messages.module.css';
import { ThreadPane } from './thread-pane';

/** The inbox beside the open thread. A phone shows one or the other. */
export function MessagesPage() {
  const { t } = useTranslation('messages');
  const { classId, studentId } = useParams();

  return (
    <div className={styles.page} data-open={classId}>
      <title>{`${t('title')} · ${useInstitute().name}`}</title>
      <Inbox />
      <section aria-label={t('conversation')} className={styles.thread}>
        {classId ? (
          <ThreadPane key={`${classId} ${studentId}`} classId={classId} studentId={studentId} />
        ) : (
          <EmptyState icon={MessageCircle} title={t('choose')} message={t('chooseHelp')} />
        )}
      </section>
    </div>
  );
}
