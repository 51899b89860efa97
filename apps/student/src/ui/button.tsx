import { RADIUS, SIZE, SPACE, type Theme, type ToneName } from '@icc/theme';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { edgeOf } from './ink';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';
import { useTheme } from './theme';

type Variant = 'filled' | 'tinted' | 'outlined' | 'plain';

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  icon?: Glyph;
  /** `filled` is for a screen's one main action. */
  variant?: Variant;
  tone?: ToneName;
  /** Shows a spinner and takes no more presses. */
  isBusy?: boolean;
}

function paint(theme: Theme, variant: Variant, tone: ToneName, isDisabled: boolean) {
  const { sunken, mutedText, outline, [tone]: tones } = theme.colours;
  const of = (ink: string, backgroundColor = 'transparent', borderColor = backgroundColor) => ({
    ink,
    ground: { backgroundColor, borderColor },
  });

  if (isDisabled) return variant === 'plain' ? of(outline) : of(mutedText, sunken);
  if (variant === 'filled') return of(tones.onFill, tones.fill, edgeOf(theme, tones));
  if (variant === 'tinted') return of(tones.text, tones.tint);
  return of(tones.text, 'transparent', variant === 'outlined' ? outline : 'transparent');
}

export function Button(props: ButtonProps & { endIcon?: Glyph }) {
  const { label, icon, endIcon, variant = 'filled', tone = 'primary', isBusy, ...rest } = props;
  const { ink, ground } = paint(useTheme(), variant, tone, Boolean(rest.disabled));
  return (
    <Tappable
      {...rest}
      aria-busy={isBusy}
      disabled={Boolean(rest.disabled) || isBusy}
      style={[styles.button, variant === 'plain' && styles.plain, ground, rest.style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={ink} />}
      {icon && !isBusy && <Icon icon={icon} size={20} colour={ink} />}
      <Text
        variant="label"
        align={variant === 'plain' && icon ? 'start' : 'center'}
        colour={ink}
        style={styles.label}
      >
        {label}
      </Text>
      {endIcon && <Icon icon={endIcon} size={20} colour={ink} />}
    </Tappable>
  );
}

interface IconButtonProps extends ButtonProps {
  icon: Glyph;
  size?: number;
  /** For a plain button on a fill. */
  colour?: string;
}

export function IconButton(props: IconButtonProps) {
  const { icon, variant = 'plain', tone, size = SIZE.target, colour, isBusy, ...rest } = props;
  const theme = useTheme();
  const painted = paint(theme, variant, tone ?? 'primary', Boolean(rest.disabled));
  const isNeutral = variant === 'plain' && !tone && !rest.disabled;
  const ink = colour ?? (isNeutral ? theme.colours.text : painted.ink);
  return (
    <Tappable
      {...rest}
      aria-busy={isBusy}
      disabled={Boolean(rest.disabled) || isBusy}
      style={[styles.round, { width: size, height: size }, painted.ground, rest.style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        <Icon icon={icon} size={Math.round(size * 0.46)} colour={ink} />
      )}
    </Tappable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center', borderWidth: 1 } as const;

const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: SPACE.sm,
    maxWidth: '100%',
    minHeight: 52,
    paddingHorizontal: 20,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  plain: { minHeight: SIZE.target, paddingHorizontal: SPACE.sm },
  label: { flexShrink: 1 },
  round: { ...centred, borderRadius: RADIUS.round },
});
