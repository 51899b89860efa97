import { acceptAnswer } from './accept';
import { correctedItem, corrections, seeFeedback } from './corrections';
import { gradeAttempt, undoGrade } from './grade';
import { reviewCounts, reviewQueue } from './queue';
import { redoAttempt } from './redo';
import { reviewItem } from './review-item';
import { deleteSavedCorrection, saveCorrection, savedCorrections } from './saved-corrections';

export const review = {
  reviewQueue,
  reviewCounts,
  reviewItem,
  gradeAttempt,
  undoGrade,
  acceptAnswer,
  savedCorrections,
  saveCorrection,
  deleteSavedCorrection,
  corrections,
  correctedItem,
  seeFeedback,
  redoAttempt,
};
