import { SPACE } from '@icc/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Header, Screen, Text } from '../../ui';
import type { User } from '../accounts/account-keeper';
import { useAccountKeeper } from '../accounts/account-provider';
import { PasswordSheet } from '../accounts/password-sheet';
import { Avatar } from './avatar';
import { tryPin } from './pin';
import { PinPad } from './pin-pad';

export function PinScreen({ user, onUnlock }: { user: User; onUnlock: () => void }) {
  const { t } = useTranslation('family', { keyPrefix: 'pin' });
  const { client, accept, studentOf, switchTo } = useAccountKeeper();
  const [problem, setProblem] = useState<'wrong' | 'paused'>();
  const [isResetting, setResetting] = useState(false);

  async function enter(pin: string) {
    const outcome = await tryPin(studentOf(user.id), user.pinHash, pin);
    if (outcome === 'right') onUnlock();
    else setProblem(outcome);
  }

  const reset = (password: string) =>
    client.api.family.resetPin({ userId: user.id, password }).then(accept);

  return (
    <Screen ground="surface" header={<Header onBack={() => switchTo(null)} />}>
      <View style={styles.lock}>
        <Avatar user={user} size={80} />
        <Text role="heading" variant="title" align="center">
          {user.displayName}
        </Text>
        <PinPad
          prompt={t('enter')}
          problem={problem && t(problem)}
          onEnter={(pin) => void enter(pin)}
        />
        <Button variant="plain" label={t('forgot')} onPress={() => setResetting(true)} />
      </View>
      <PasswordSheet
        isOpen={isResetting}
        title={t('forgot')}
        message={t('resetMessage')}
        confirmLabel={t('remove')}
        onConfirm={reset}
        onClose={() => setResetting(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  lock: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
});
