export default {
  displayName: 'outbox',
  transform: { '\\.ts$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
};
