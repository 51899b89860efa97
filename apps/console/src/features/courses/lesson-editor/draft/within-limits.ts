import { lessonDraftSchema, LIMITS, type LessonDraft } from '@icc/domain';

function changed<T>(items: T[], before: T[]): T[] {
  const known = new Set(before);
  return items.filter((item) => !known.has(item));
}

/** Whether the server would take the draft. Only what an edit changed is checked, so it is quick. */
export function isWithinLimits(draft: LessonDraft, before: LessonDraft): boolean {
  const blocks = changed(draft.blocks, before.blocks);
  const exercises = changed(draft.exercises, before.exercises);
  return (
    draft.blocks.length <= LIMITS.blocksPerLesson &&
    draft.exercises.length <= LIMITS.exercisesPerLesson &&
    lessonDraftSchema.isValidSync({ ...draft, blocks, exercises }, { strict: true })
  );
}
