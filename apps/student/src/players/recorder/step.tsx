import { SPACE } from '@icc/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui';

/** Tells the model's player from the student's own, which look alike. */
export function Step({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.step}>
      <Text variant="caption" bold tone="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ step: { gap: SPACE.sm } });
