// Builders with which the sample and the benchmark write their lessons.

export * from './blocks';
export * from './choosing';
export { fromQuran, worth } from './exercise';
export * from './lesson';
export * from './placing';
export * from './speaking';
export { wordIn } from './words';
export * from './writing';
