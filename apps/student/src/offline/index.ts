export { openStudent } from './open-student';
export { cardWithLessons, countCompleted, withPendingWork, type ShownLesson } from './overlay';
export type { HomeClass, Homework, Lesson } from './reads';
export { correctionsAfter } from './settle-review';
export { stayInSync } from './stay-in-sync';
export { StudentContext, useStudent, type Student } from './student';
export { useCachedQuery, type Read } from './use-cached-query';
export { usePendingWork } from './use-pending-work';
export type { PendingWrite, Write } from './writes';
