import { Dimensions } from 'react-native';
import { create } from 'zustand';

const isWide = () => Dimensions.get('window').width >= 600;

/** Every text asks, so they share one listener and are drawn again only when the answer changes. */
export const useIsTablet = create(isWide);

Dimensions.addEventListener('change', () => useIsTablet.setState(isWide()));
