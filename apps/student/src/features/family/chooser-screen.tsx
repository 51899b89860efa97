import { RADIUS, SPACE } from '@icc/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Cover, CoverStatusBar, Screen, Tappable, Text } from '../../ui';
import { useAccountKeeper, useUsers } from '../accounts/account-provider';
import { SignOut } from '../accounts/profile/sign-out';
import { Avatar } from './avatar';

export function ChooserScreen() {
  const { t } = useTranslation('family');
  const { switchTo } = useAccountKeeper();
  const { top } = useSafeAreaInsets();
  const users = useUsers();

  const header = (
    <Cover textAt="bottom" style={[styles.cover, { paddingTop: top + 2 * SPACE.xl }]}>
      <CoverStatusBar />
      <Text role="heading" variant="display" tone="onCover" align="center">
        {t('who')}
      </Text>
    </Cover>
  );

  return (
    <Screen ground="surface" header={header}>
      <View style={styles.children}>
        {users.map((user) => (
          <Tappable key={user.id} onPress={() => switchTo(user.id)} style={styles.child}>
            <Avatar user={user} size={104} />
            <Text variant="heading" align="center">
              {user.displayName}
            </Text>
          </Tappable>
        ))}
      </View>
      <View style={styles.leave}>
        <SignOut />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xl },
  children: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  child: {
    width: 148,
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.lg,
  },
  leave: { alignSelf: 'center' },
});
