import { homeworkDraftSchema, lessonDraftSchema, LIMITS, parse } from '@icc/domain';
import { blocksOf, isLesson, withLists, type Draft } from './draft';

function changed<T>(items: T[], before: T[]): T[] {
  const known = new Set(before);
  return items.filter((item) => !known.has(item));
}

/** Whether the server would take the draft. Only what an edit changed is checked, so it is quick. */
export function isWithinLimits(draft: Draft, before: Draft): boolean {
  const blocks = changed(blocksOf(draft), blocksOf(before));
  const exercises = changed(draft.exercises, before.exercises);
  const schema = isLesson(draft) ? lessonDraftSchema : homeworkDraftSchema;
  return (
    blocksOf(draft).length <= LIMITS.blocksPerLesson &&
    draft.exercises.length <= LIMITS.exercisesPerLesson &&
    parse<Draft>(schema, withLists(draft, { blocks, exercises })).ok
  );
}
