import type { AnswerOf, Kind } from '@icc/domain';
import type { MarkedAnswer } from '../../../players';

const WRITTEN = new Set<Kind>([
  'fillBlanks',
  'dictation',
  'tableCompletion',
  'writtenAnswer',
  'vowelling',
]);

/** Another try starts from what was written, so that one slip doesn't cost the whole sentence. */
export const answerToMend = (kind: Kind, { answer, outcome }: MarkedAnswer): AnswerOf | null =>
  WRITTEN.has(kind) && outcome !== 'right' ? answer : null;
