import { allSuras } from '../../../apps/server/src/features/quran/text';
import { changeKnown, createMushaf } from '../src';

export const mushaf = createMushaf(await allSuras());

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export const planOf = (details = {}) => ({
  direction: 'fromNas',
  start: { sura: 114, aya: 1 },
  newLines: 5,
  revisionPages: 2,
  weekdays: EVERY_DAY,
  ...details,
});

export const knowing = (after, day) => changeKnown(mushaf, [], { before: [], after, day });

export const sizeOf = (ranges) => ranges.reduce((size, range) => size + mushaf.sizeOf(range), 0);
