import { RADIUS } from '@icc/theme';
import { View, type ViewProps } from 'react-native';
import { edgeOf } from './ink';
import { makeStyles } from './theme';

interface ProgressBarProps extends ViewProps {
  /** From 0 to 100. */
  percent: number;
  label: string;
}

export function ProgressBar({ percent, label, style, ...props }: ProgressBarProps) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      {...props}
      style={[styles.track, style]}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  track: {
    height: 8,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    backgroundColor: theme.colours.line,
  },
  bar: { borderRadius: RADIUS.round, backgroundColor: edgeOf(theme, theme.colours.secondary) },
}));
