import LogOut from 'lucide-react-native/icons/log-out';
import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Notice } from '../../../ui';
import type { User } from '../account-keeper';
import { useAccountKeeper, useUsers } from '../account-provider';

function UnsentWarning({ user }: { user: User }) {
  const { t } = useTranslation('accounts', { keyPrefix: 'signOut' });
  const { outbox } = useAccountKeeper().studentOf(user.id);
  const isAlone = useUsers().length === 1;
  if (useSyncExternalStore(outbox.subscribe, outbox.items).length === 0) return null;

  const message = isAlone ? t('unsent') : t('unsentOf', { name: user.displayName });
  return <Notice tone="awaiting" message={message} />;
}

export function SignOut() {
  const { t } = useTranslation('accounts', { keyPrefix: 'signOut' });
  const keeper = useAccountKeeper();
  const users = useUsers();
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
        {users.map((user) => (
          <UnsentWarning key={user.id} user={user} />
        ))}
      </ConfirmSheet>
    </>
  );
}
