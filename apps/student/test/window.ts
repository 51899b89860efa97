import { Dimensions } from 'react-native';

const USUAL = { ...Dimensions.get('window'), fontScale: 1 };

export const setWindow = (changes) => Dimensions.set({ window: { ...USUAL, ...changes } });
