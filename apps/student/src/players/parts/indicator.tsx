import { RADIUS } from '@icc/theme';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Icon, tonesOf, useTheme, type Tone } from '../../ui';

export const INDICATOR_SIZE = 22;

interface IndicatorProps {
  isSquare: boolean;
  isChosen: boolean;
  tone: Tone;
}

/** The ring of a radio button, or the box of a checkbox. */
export function Indicator({ isSquare, isChosen, tone }: IndicatorProps) {
  const theme = useTheme();
  const colour = tonesOf(theme, isChosen ? tone : 'muted').border;
  const filled = { backgroundColor: colour };

  return (
    <View
      style={[styles.ring, { borderColor: colour }, isSquare && [styles.box, isChosen && filled]]}
    >
      {isChosen && isSquare && <Icon icon={Check} size={16} colour={theme.colours.surface} />}
      {isChosen && !isSquare && <View style={[styles.dot, filled]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.round,
  },
  box: { borderRadius: 6 },
  dot: { width: 12, height: 12, borderRadius: RADIUS.round },
});
