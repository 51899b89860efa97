import { SPACE } from '@icc/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useIsCramped } from './text-scale';

interface PageTitleProps {
  title: string;
  /** A quiet line above the title. */
  overline?: string;
  tag?: ReactNode;
}

/** Opens a tab's page, and scrolls away with it: a long name in large text can fill a phone. */
export function PageTitle({ title, overline, tag }: PageTitleProps) {
  const place = useIsCramped()
    ? undefined
    : [styles.tag, overline === undefined && styles.besideTitle];
  return (
    <View style={styles.title}>
      {overline !== undefined && <Text tone="muted">{overline}</Text>}
      <Text role="heading" variant="display">
        {title}
      </Text>
      <View style={place}>{tag}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACE.sm },
  // Out of the flow, so that nothing moves as it comes and goes. Large text leaves it no room.
  tag: { position: 'absolute', top: -2, end: 0 },
  besideTitle: { top: SPACE.xs },
});
