export default {
  displayName: 'theme',
  transform: { '\\.[jt]s$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  // culori's tree-shakable entry comes only as ES modules.
  transformIgnorePatterns: ['/node_modules/(?!culori/)'],
  setupFiles: ['<rootDir>/../domain/test/seed-properties.ts'],
};
