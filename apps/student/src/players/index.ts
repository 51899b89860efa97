export { isAnswered, markOnDevice, type MarkedAnswer } from './answers';
export { Correction, correctionFor } from './correction';
export { ExercisePage } from './exercise-page';
export { AnswerView, ExerciseView, UpdateNotice } from './exercise-view';
export { putKeyboardAway } from './keyboard/keyboard-store';
export { OUTCOME_LOOKS, OutcomeBadge } from './outcome';
export { withArabicEnlarged } from './parts/content-text';
export { Prompt } from './prompt';
export { Slips } from './slips';
