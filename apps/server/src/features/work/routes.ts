import { correctedTest } from './corrected-test';
import { reopenTest, studentWork } from './student-work';
import { submitAttempt } from './submit-attempt';
import { submitTest } from './submit-test';

export const work = { submitAttempt, submitTest, correctedTest, studentWork, reopenTest };
