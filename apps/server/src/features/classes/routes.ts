import * as lists from './list-routes';
import * as student from './student-routes';
import * as teacher from './teacher-routes';

export const classes = { ...lists, ...teacher, ...student };
