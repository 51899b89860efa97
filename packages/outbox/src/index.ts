export { oneAtATime } from './one-at-a-time';
export { createOutbox, type Outbox } from './outbox';
export type { Entry, Failure, Item, OutboxOptions, OutboxStorage } from './types';
