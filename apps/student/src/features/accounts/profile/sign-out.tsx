import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingWork } from '../../../offline';
import { Button, ConfirmSheet, Notice } from '../../../ui';
import { useAccountKeeper } from '../account-provider';

export function SignOut() {
  const { t } = useTranslation('accounts', { keyPrefix: 'signOut' });
  const keeper = useAccountKeeper();
  const hasUnsentWork = usePendingWork().length > 0;
  const [isAsking, setAsking] = useState(false);

  return (
    <>
      <Button
        variant="outlined"
        icon={LogOut}
        label={t('action')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        isOpen={isAsking}
        title={t('title')}
        message={t('message')}
        confirmLabel={t('action')}
        onConfirm={() => void keeper.signOut()}
        onClose={() => setAsking(false)}
      >
        {hasUnsentWork && <Notice tone="awaiting" message={t('unsent')} />}
      </ConfirmSheet>
    </>
  );
}
