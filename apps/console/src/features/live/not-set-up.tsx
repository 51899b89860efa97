import { VideoOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui';

export function NotSetUp() {
  const { t } = useTranslation('live');
  const message = t('notSetUpHelp', { page: 'docs/janus.md' });
  return <Notice tone="awaiting" icon={VideoOff} title={t('notSetUp')} message={message} />;
}
