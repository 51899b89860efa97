import * as editorRoutes from './editor-routes';
import * as handInRoutes from './hand-in-routes';
import { remind } from './remind';
import * as studentRoutes from './student-routes';
import { submitHomework } from './submit-homework';

export const homework = {
  ...editorRoutes,
  ...handInRoutes,
  ...studentRoutes,
  remind,
  submitHomework,
};
