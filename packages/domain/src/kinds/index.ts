export * from './kind';
export * from './marking';
export * from './markers/text-fields';
export * from './table';
