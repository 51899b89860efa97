import { RADIUS } from '@icc/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showToast, Tappable, Text, WithAction } from '../../ui';
import type { User } from '../accounts/account-keeper';
import { useAccountKeeper, useUser } from '../accounts/account-provider';
import { PasswordSheet } from '../accounts/password-sheet';
import { Avatar } from './avatar';
import { openAs } from './destination';

export function ChildRow({ user }: { user: User }) {
  const { t } = useTranslation('family');
  const { id: userId, displayName: name } = user;
  const { client, accept } = useAccountKeeper();
  const isActive = useUser().id === userId;
  const [isRemoving, setRemoving] = useState(false);

  async function remove(password: string) {
    await client.api.family.removeChild({ userId, password }).then(accept);
    showToast(t('remove.done', { name }));
  }

  return (
    <>
      <WithAction
        tone="wrong"
        label={t('remove.short')}
        aria-label={t('remove.named', { name })}
        onPress={() => setRemoving(true)}
      >
        <Tappable disabled={isActive} onPress={() => openAs(userId, '/')} style={styles.child}>
          <Avatar user={user} size={48} />
          <View style={styles.names}>
            <Text variant="label">{name}</Text>
            <Text variant="caption" tone={isActive ? 'muted' : 'primary'}>
              {t(isActive ? 'studyingNow' : 'switch')}
            </Text>
          </View>
        </Tappable>
      </WithAction>
      <PasswordSheet
        destructive
        isOpen={isRemoving}
        title={t('remove.title', { name })}
        message={t('remove.message')}
        confirmLabel={t('remove.confirm')}
        onConfirm={remove}
        onClose={() => setRemoving(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  child: { flexDirection: 'row', alignItems: 'center', gap: 12, borderRadius: RADIUS.md },
  names: { flex: 1 },
});
