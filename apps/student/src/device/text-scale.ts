import { Dimensions } from 'react-native';

/** How much larger than usual the reader has asked their device to draw text. */
export const readTextScale = (): number => Dimensions.get('window').fontScale;
