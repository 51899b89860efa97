export { mapOf } from './map';
export { changeKnown, knownRanges, recite, revert } from './memory';
export type { Card, MemoryChange, Recitation } from './memory';
export { createMushaf, PAGE, type Mushaf } from './mushaf';
export { pagesNeeded } from './round';
export { planWeek, type Adjustment } from './week';
