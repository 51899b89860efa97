import { SPACE } from '@icc/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Plain buttons down the page, their icons lined up with its margin. */
export function QuietActions({ children }: { children: ReactNode }) {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  actions: { alignItems: 'flex-start', marginHorizontal: -SPACE.sm },
});
