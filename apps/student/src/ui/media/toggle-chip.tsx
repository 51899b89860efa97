import { RADIUS, SIZE, SPACE } from '@icc/theme';
import Check from 'lucide-react-native/icons/check';
import { Icon, type Glyph } from '../icon';
import { Tappable } from '../tappable';
import { Text } from '../text';
import { makeStyles } from '../theme';

interface ToggleChipProps {
  label: string;
  icon: Glyph;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleChip({ label, icon, isOn, onChange }: ToggleChipProps) {
  const styles = useStyles();
  const tone = isOn ? 'primary' : 'muted';
  return (
    <Tappable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.chip, isOn && styles.on]}
    >
      <Icon icon={isOn ? Check : icon} size={20} tone={tone} />
      <Text variant="caption" bold tone={tone} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  chip: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.sm,
  },
  on: { backgroundColor: colours.primary.tint },
  label: { flexShrink: 1 },
}));
