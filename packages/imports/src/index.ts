export * from './questions/read-questions';
export type * from './report';
export * from './source';
export * from './vocabulary/columns';
export * from './vocabulary/exercises';
export * from './vocabulary/rows';
