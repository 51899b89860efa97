import { entries } from './memory-storage';
import { setWindow } from './window';

// What needs a phone's native side, which Jest doesn't have.
jest.mock('../src/device/storage', () => jest.requireActual('./memory-storage'));
jest.mock('expo-crypto', () => {
  const { randomUUID, createHash } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});
jest.mock('partysocket/ws', () =>
  jest.fn(() => ({ OPEN: 1, addEventListener: jest.fn(), close: jest.fn() })),
);
jest.mock('expo-audio', () => jest.requireActual('./mocks/expo-audio'));
jest.mock('expo-file-system', () => jest.requireActual('./mocks/expo-file-system'));
jest.mock('expo-video', () => jest.requireActual('./mocks/expo-video'));
jest.mock('expo-font', () => ({ loadAsync: jest.fn(() => new Promise(() => undefined)) }));
jest.mock('sonner-native', () => ({ toast: { custom: jest.fn() }, Toaster: () => null }));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => entries.clear());

// React Native's own mock has text at 200%.
beforeEach(() => setWindow());
