import { RADIUS, SPACE } from '@icc/theme';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Icon, type Glyph } from './icon';
import { tonesOf, type Tone } from './ink';
import { Text } from './text';
import { useTheme } from './theme';

interface BadgeProps extends ViewProps {
  label: string;
  icon?: Glyph;
  tone?: Tone;
}

export function Badge({ label, icon, tone = 'muted', style, ...props }: BadgeProps) {
  const { tint } = tonesOf(useTheme(), tone);
  return (
    <View {...props} style={[styles.row, style]}>
      <View style={[styles.pill, { backgroundColor: tint }]}>
        {icon && <Icon icon={icon} size={15} tone={tone} />}
        <Text variant="caption" size={13} bold tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function Badges({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.badges, style]} />;
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, paddingTop: 2 },
  // Keeps the pill as wide as its words, in a column as in a row.
  row: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.lg,
  },
  label: { flexShrink: 1 },
});
