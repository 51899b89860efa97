export * from './alphabet';
export * from './forms';
export * from './harakat';
export * from './spell';
export * from './tajweed';
export * from './without-signs';
