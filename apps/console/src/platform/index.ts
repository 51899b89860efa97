export * from './account';
export * from './error-message';
export * from './formats';
export * from './institute';
export * from './live-changes';
export * from './reader';
export * from './route-id';
export * from './services';
