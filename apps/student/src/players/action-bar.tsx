import { SPACE } from '@icc/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ArabicKeyboard } from './keyboard/arabic-keyboard';
import { KeyboardToggle } from './keyboard/keyboard-toggle';

interface ActionBarProps {
  /** A lesser action, before the main one. */
  start?: ReactNode;
  children: ReactNode;
}

/** An exercise's pinned action, with the Arabic keyboard docked above it. */
export function ActionBar({ start, children }: ActionBarProps) {
  return (
    <>
      <ArabicKeyboard />
      <View style={styles.bar}>
        {start}
        <KeyboardToggle />
        <View style={styles.main}>{children}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  main: { flexGrow: 1, maxWidth: '100%' },
});
