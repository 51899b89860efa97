import { shownCount } from '@icc/domain';
import { RADIUS } from '@icc/theme';
import { View, type ViewProps } from 'react-native';
import { edgeOf } from './ink';
import { Text } from './text';
import { makeStyles } from './theme';

/** Drawn only. Whatever holds it says the count in its own label. */
export function CountBadge({ count, style }: { count: number } & Pick<ViewProps, 'style'>) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="caption" size={12} bold tone="onCover" maxFontSizeMultiplier={1.3}>
        {shownCount(count)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderWidth: 1,
    borderColor: edgeOf(theme, theme.colours.primary),
    borderRadius: RADIUS.round,
    backgroundColor: theme.colours.primary.fill,
  },
}));
