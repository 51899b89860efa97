export * from './convert';
export * from './inspect';
export * from './playable';
