import { SIZE, SPACE } from '@icc/theme';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** The reading column: all of a phone's width inside its margins, and centred on a tablet. */
export function Column({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.column, style]} />;
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: SIZE.readingColumn,
    alignSelf: 'center',
    paddingHorizontal: SPACE.md,
  },
});
