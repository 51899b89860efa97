import { RADIUS } from '@icc/theme';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { Icon, initialOf, Khatam, makeStyles, type KhatamProps } from '../../ui';
import type { User } from '../accounts/account-keeper';
import { useUsers } from '../accounts/account-provider';

/** So that a child who can't read yet, or shares an initial, still knows their own star. */
const LOOKS: KhatamProps[] = [
  { tone: 'primary', look: 'filled' },
  { tone: 'secondary', look: 'filled' },
  { tone: 'primary', look: 'tinted' },
  { tone: 'secondary', look: 'tinted' },
];

export function Avatar({ user, size }: { user: User; size: number }) {
  const styles = useStyles();
  const place = useUsers().findIndex(({ id }) => id === user.id);

  return (
    <View aria-hidden>
      <Khatam size={size} label={initialOf(user.displayName)} {...LOOKS[place % LOOKS.length]} />
      {user.pinHash && (
        <View style={styles.lock}>
          <Icon icon={Lock} size={Math.max(9, size / 6)} tone="muted" />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  lock: {
    position: 'absolute',
    end: -2,
    bottom: -2,
    padding: 3,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: RADIUS.round,
    backgroundColor: colours.surface,
  },
}));
