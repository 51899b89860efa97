import { acceptAnswer } from './accept';
import { correctedItem, corrections, seeFeedback } from './corrections';
import { gradeAttempt, undoGrade } from './grade';
import { reviewQueue } from './queue';
import { redoAttempt } from './redo';
import { reviewItem } from './review-item';
import { deleteSavedCorrection, saveCorrection } from './saved-corrections';

export const review = {
  reviewQueue,
  reviewItem,
  gradeAttempt,
  undoGrade,
  acceptAnswer,
  saveCorrection,
  deleteSavedCorrection,
  corrections,
  correctedItem,
  seeFeedback,
  redoAttempt,
};
