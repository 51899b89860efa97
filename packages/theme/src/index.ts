export * from './colours';
export * from './fonts';
export * from './ornament';
export * from './theme';
export * from './tokens';
