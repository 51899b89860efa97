import type { WriteType } from '../../../apps/student/src/offline/writes';

/** How often a child makes each write. The app's type check reads this, and names one left out. */
export const WEIGHTS: Record<WriteType, number> = {
  submitAttempt: 14,
  submitTest: 10,
  submitHomework: 10,
  submitPortion: 5,
  viewBlocks: 10,
  askQuestion: 10,
  redoAttempt: 10,
  seeFeedback: 6,
  uploadTake: 10,
};
