import type { ViewStyle } from 'react-native';

const TALLEST = 520;

/** As wide as its place allows, in its own proportions, and no taller than a phone can show. */
export const fitted = (size: { width: number; height: number }): ViewStyle => ({
  alignSelf: 'center',
  width: '100%',
  maxWidth: (TALLEST * size.width) / size.height,
  aspectRatio: size.width / size.height,
});
