import * as student from './student-routes';
import * as teacher from './teacher-routes';

export const classes = { ...teacher, ...student };
