import { ChevronRight, Headphones, MessageCircle, type LucideIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useWorkplace } from '../../platform';
import { Khatam, Row, Rows, type RowProps } from '../../ui';
import { useWaitingCount } from '../review/waiting';

const WaitingRow = ({ icon: Icon, ...row }: RowProps & { icon: LucideIcon }) => (
  <Row
    {...row}
    leading={
      <Khatam variant="filled">
        <Icon size={18} strokeWidth={1.75} />
      </Khatam>
    }
  >
    <ChevronRight size={18} color="var(--icc-muted-text)" />
  </Row>
);

/** The sidebar has these counts too, but on a small screen it is folded away. */
export function WaitingWork() {
  const { t } = useTranslation(['institute', 'common']);
  const count = useWaitingCount();
  const unread = useWorkplace().unreadThreads;
  if (!count && !unread) return null;

  return (
    <Rows label={t('waiting')}>
      {!!count && (
        <WaitingRow
          icon={Headphones}
          to="/review"
          title={t('common:nav.review')}
          facts={[t('common:count.waiting', { count })]}
        />
      )}
      {!!unread && (
        <WaitingRow
          icon={MessageCircle}
          to="/messages"
          title={t('common:nav.messages')}
          facts={[t('common:count.unread', { unread })]}
        />
      )}
    </Rows>
  );
}
