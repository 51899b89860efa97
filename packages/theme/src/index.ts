export * from './colours';
export * from './font-that-draws';
export * from './fonts';
export * from './ornament';
export * from './theme';
export * from './tokens';
