export * from './client';
export * from './contract';
export * from './events';
export * from './live';
export * from './media';
export * from './preview';
export * from './protocol';
export * from './refusals';
