import { SPACE } from '@icc/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { useIsCramped } from './text-scale';

/** Something with a quiet button at its end, or beneath it when text is large. */
export function WithAction({ children, ...action }: ButtonProps & { children: ReactNode }) {
  const isCramped = useIsCramped();
  return (
    <View style={!isCramped && styles.line}>
      <View style={!isCramped && styles.subject}>{children}</View>
      <Button variant="plain" {...action} style={[styles.action, isCramped && styles.beneath]} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  subject: { flex: 1 },
  // Its word, and not its larger target, lines up with the margin.
  action: { marginEnd: -SPACE.sm },
  beneath: { alignSelf: 'flex-end' },
});
