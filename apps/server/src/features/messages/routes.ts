import { askQuestion } from './ask-question';
import { inbox } from './inbox';
import { readThread, thread, threads } from './student-routes';
import * as forTeachers from './teacher-routes';

export const messages = {
  threads,
  thread,
  askQuestion,
  readThread,
  inbox,
  ...forTeachers,
};
