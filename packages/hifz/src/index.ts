export { changeBetween, revert, type MemoryChange } from './change';
export { mapOf } from './map';
export { changeKnown, knownRanges, recite } from './memory';
export type { Card, Recitation } from './memory';
export { createMushaf, PAGE, type Mushaf } from './mushaf';
export { pagesNeeded } from './round';
export { planWeek, type Adjustment } from './week';
