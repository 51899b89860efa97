import type { QuestionResult } from '@icc/api';

export const MISSES = ['wrong', 'partly', 'unanswered'] as const;

/** An answer that awaits the teacher is neither right nor missed. */
export function countsOf({ right, wrong, partly, unanswered }: QuestionResult['tally']) {
  const missed = wrong + partly + unanswered;
  return { missed, marked: right + missed };
}

export const anchorOf = ({ exercise }: QuestionResult) => `question-${exercise.revisionId}`;
