import type { Exercise } from '../content/exercise';
import type { Passage } from '../content/passage';
import { PORTION_POINTS } from './plan';

/** A portion as a recitation from memory, so that it is played, sent and reviewed like any other. */
export const portionExercise = (
  id: string,
  parts: Passage[][],
): Exercise<'recitation'> & { revisionId: string } => ({
  id,
  revisionId: id,
  kind: 'recitation',
  prompt: { text: {} },
  points: PORTION_POINTS,
  isTest: false,
  isQuran: true,
  question: { text: '', hideText: true, parts },
  key: { text: '' },
});
