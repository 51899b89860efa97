import { khatamPath } from '@icc/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon, type Glyph } from './icon';
import { edgeOf, tonesOf, type Tone } from './ink';
import { Text } from './text';
import { useTheme } from './theme';

export interface KhatamProps {
  size?: number;
  /** `inverse` stands on a cover. */
  look?: 'outlined' | 'tinted' | 'filled' | 'inverse';
  tone?: Tone;
  /** It holds one of these three. A label or an icon is sized and coloured to fit. */
  label?: string;
  icon?: Glyph;
  children?: ReactNode;
}

/** The eight-pointed star. */
export function Khatam(props: KhatamProps) {
  const { size = 48, look = 'tinted', tone = 'primary', label, icon, children } = props;
  const theme = useTheme();
  const tones = tonesOf(theme, tone);
  const { ink, ...paint } = {
    outlined: { fill: theme.colours.surface, stroke: tones.border, ink: tones.text },
    tinted: { fill: tones.tint, stroke: tones.border, ink: tones.text },
    filled: { fill: tones.fill, stroke: edgeOf(theme, tones), ink: tones.onFill },
    inverse: { fill: tones.onFill, stroke: tones.onFill, ink: tones.fill },
  }[look];
  const middle = size / 2;

  return (
    <View style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size}>
        <Path
          d={khatamPath(middle, middle, middle - 1)}
          strokeWidth={1.5}
          strokeLinejoin="round"
          {...paint}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.inside]}>
        {icon && <Icon icon={icon} size={Math.round(size * 0.38)} colour={ink} />}
        {label !== undefined && (
          <Text
            variant="label"
            size={size * (label.length > 2 ? 0.24 : 0.37)}
            colour={ink}
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ inside: { alignItems: 'center', justifyContent: 'center' } });
