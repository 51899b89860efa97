import { SIZE } from '@icc/theme';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconButton } from '../button';
import type { Glyph } from '../icon';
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

interface PlayButtonProps {
  label: string;
  icon: Glyph;
  isPlaying: boolean;
  isLoading: boolean;
  size?: number;
  onPress: () => void;
}

/** Unlike a busy button, it takes presses while it loads, so that a slow sound can be given up. */
export function PlayButton({
  isPlaying,
  isLoading,
  size = SIZE.target,
  ...button
}: PlayButtonProps) {
  return (
    <View aria-busy={isLoading} style={{ width: size, height: size }}>
      <IconButton {...button} size={size} variant={isPlaying ? 'filled' : 'tinted'} />
      {isLoading && <LateSpinner />}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  spinner: {
    ...StyleSheet.absoluteFill,
    margin: 2,
    borderRadius: '50%',
    backgroundColor: colours.primary.fill,
    pointerEvents: 'none',
  },
}));
