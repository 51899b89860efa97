export * from './cells';
export * from './concerns';
export * from './mistakes';
export * from './totals';
