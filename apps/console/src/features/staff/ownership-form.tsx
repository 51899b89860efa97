import { useTranslation } from 'react-i18next';
import { useClient } from '../../platform';
import { notify } from '../../ui';
import { ConfirmPasswordForm } from '../accounts/confirm-password-form';
import type { Colleague } from './successor-field';

export function OwnershipForm({ heir, onDone }: { heir: Colleague; onDone: () => void }) {
  const { t } = useTranslation('staff', { keyPrefix: 'ownership' });
  const { api } = useClient();

  async function handOver(password: string) {
    await api.staff.handOverOwnership({ teacherId: heir.id, password });
    notify(t('done', { name: heir.displayName }));
  }

  return (
    <ConfirmPasswordForm
      message={t('help')}
      action={t('action')}
      onConfirm={handOver}
      onDone={onDone}
    />
  );
}
