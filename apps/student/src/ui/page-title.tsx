import { SPACE } from '@icc/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';

interface PageTitleProps {
  title: string;
  /** A quiet line above the title. */
  overline?: string;
  tag?: ReactNode;
}

/** Opens a tab's page, and scrolls away with it: a long name in large text can fill a phone. */
export function PageTitle({ title, overline, tag }: PageTitleProps) {
  return (
    <View style={styles.title}>
      {overline !== undefined && <Text tone="muted">{overline}</Text>}
      <Text role="heading" variant="display">
        {title}
      </Text>
      <View style={[styles.tag, overline === undefined && styles.besideTitle]}>{tag}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACE.sm },
  // Out of the flow, so that nothing moves as it comes and goes.
  tag: { position: 'absolute', top: -2, end: 0 },
  besideTitle: { top: SPACE.xs },
});
