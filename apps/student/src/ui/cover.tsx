import { LATTICE } from '@icc/theme';
import { useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Pattern, Rect, Stop } from 'react-native-svg';
import { useDirection } from './direction';
import { useTheme } from './theme';

/** From where the lattice is hidden to where it is whole. */
const FADES = {
  ltr: { x1: 0, y1: 0, x2: 1, y2: 0 },
  rtl: { x1: 1, y1: 0, x2: 0, y2: 0 },
  bottom: { x1: 0, y1: 1, x2: 0, y2: 0 },
};

interface CoverProps extends ViewProps {
  /** Where the text is. The lattice fades towards it. */
  textAt?: 'start' | 'bottom';
}

/** The primary colour under the star-and-cross lattice. Text on it takes the tone `onCover`. */
export function Cover({ textAt = 'start', style, children, ...props }: CoverProps) {
  const { fill, onFill } = useTheme().colours.primary;
  const direction = useDirection();
  const id = useId();
  const { size, path } = LATTICE;

  return (
    <View {...props} style={[styles.cover, { backgroundColor: fill }, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern id={`lattice${id}`} width={size} height={size} patternUnits="userSpaceOnUse">
              <Path d={path} fill="none" stroke={onFill} strokeOpacity={0.16} />
            </Pattern>
            <LinearGradient id={`fade${id}`} {...FADES[textAt === 'start' ? direction : textAt]}>
              <Stop offset={0.25} stopColor={fill} stopOpacity={1} />
              <Stop offset={1} stopColor={fill} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#lattice${id})`} />
          <Rect width="100%" height="100%" fill={`url(#fade${id})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ cover: { overflow: 'hidden' } });
