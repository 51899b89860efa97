import * as course from './course-routes';
import * as lesson from './lesson-routes';
import { publishLesson } from './publish';
import * as study from './study-routes';

export const courses = { ...course, ...lesson, ...study, publishLesson };
