import { SPACE } from '@icc/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ActionBarProps {
  /** A lesser action. It takes a line of its own when both don't fit on one. */
  start?: ReactNode;
  between?: ReactNode;
  children: ReactNode;
}

/** A main action, which takes the room that the rest leave. */
export function ActionBar({ start, between, children }: ActionBarProps) {
  return (
    <View style={styles.bar}>
      {start && <View style={styles.lesser}>{start}</View>}
      {between}
      <View style={styles.main}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  lesser: { flexGrow: 1, justifyContent: 'center', maxWidth: '100%' },
  main: { flexGrow: 1_000, maxWidth: '100%' },
});
