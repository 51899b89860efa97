import { RADIUS, SIZE, SPACE } from '@icc/theme';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, Tappable, Text } from '../../ui';
import { useAccountKeeper, useUser, useUsers } from '../accounts/account-provider';
import { Avatar } from './avatar';

/** The account's other children, each one tap away. */
export function Siblings() {
  const { t } = useTranslation('family');
  const styles = useStyles();
  const { switchTo } = useAccountKeeper();
  const active = useUser();
  const siblings = useUsers().filter(({ id }) => id !== active.id);
  if (siblings.length === 0) return null;

  return (
    <View style={styles.siblings}>
      {siblings.map((user) => (
        <Tappable
          key={user.id}
          label={t('switchTo', { name: user.displayName })}
          onPress={() => switchTo(user.id)}
          style={styles.sibling}
        >
          <Avatar user={user} size={36} />
          <Text variant="caption" bold style={styles.name}>
            {user.displayName}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  siblings: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, marginTop: 12 },
  sibling: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    minHeight: SIZE.target,
    paddingStart: 6,
    paddingEnd: SPACE.md,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: RADIUS.round,
    backgroundColor: colours.surface,
  },
  name: { flexShrink: 1 },
}));
