import { useEffect, useState, type ComponentProps } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconButton } from '../button';
import { makeStyles, useTheme } from '../theme';

/** A copy on the device starts sooner than this, and so never flashes a spinner. */
const PATIENCE_MS = 300;

function LateSpinner() {
  const styles = useStyles();
  const { onFill } = useTheme().colours.primary;
  const [isLate, setIsLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsLate(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return isLate && <ActivityIndicator aria-hidden color={onFill} style={styles.spinner} />;
}

type RoundButtonProps = ComponentProps<typeof IconButton> & { isLoading: boolean };

/** Unlike a busy button, it keeps the focus while it loads, and a slow sound can be given up. */
export function RoundButton({ isLoading, ...button }: RoundButtonProps) {
  const styles = useStyles();
  return (
    <View aria-busy={isLoading} style={styles.holder}>
      <IconButton {...button} />
      {isLoading && <LateSpinner />}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  holder: { alignSelf: 'center' },
  spinner: {
    ...StyleSheet.absoluteFill,
    margin: 1,
    borderRadius: '50%',
    backgroundColor: colours.primary.fill,
    pointerEvents: 'none',
  },
}));
