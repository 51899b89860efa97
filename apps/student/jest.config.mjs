import android from 'jest-expo/android/jest-preset.js';
import ios from 'jest-expo/ios/jest-preset.js';

/** Packages that ship as ES modules or with JSX, by the start of their names. */
const UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@orpc',
  'culori',
  '@shopify/flash-list',
  'lucide-react-native',
];

function project(platform, { watchPlugins: _, ...preset }) {
  const babel = {
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    ...preset,
    rootDir: import.meta.dirname,
    // Jest's default would also take the route named `test.tsx`.
    testMatch: ['**/*.test.{ts,tsx}'],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', babel],
      '\\.mjs$': ['babel-jest', babel],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '../../packages/domain/test/seed-properties.ts',
    ],
    setupFilesAfterEnv: ['./test/setup.ts'],
  };
}

export default {
  projects: [project('ios', ios), project('android', android)],
  // A file's first test also compiles the parts of React Native that it draws.
  testTimeout: 60_000,
};
