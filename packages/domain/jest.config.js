export default {
  displayName: 'domain',
  transform: { '\\.ts$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  setupFiles: ['<rootDir>/test/seed-properties.ts'],
};
