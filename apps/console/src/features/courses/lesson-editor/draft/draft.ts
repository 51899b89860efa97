import {
  homeworkProblems,
  lessonProblems,
  type Block,
  type HomeworkDraft,
  type LessonDraft,
} from '@icc/domain';
import type { Edit } from '../../../../editors';

export type Draft = LessonDraft | HomeworkDraft;

export const isLesson = (draft: Draft): draft is LessonDraft => 'blocks' in draft;

export const isHomework = (draft: Draft): draft is HomeworkDraft => !isLesson(draft);

export const blocksOf = (draft: Draft): Block[] => (isLesson(draft) ? draft.blocks : []);

export const problemsOf = (draft: Draft) =>
  isLesson(draft) ? lessonProblems(draft) : homeworkProblems(draft);

/** A homework has no blocks, and ignores them. */
export const withLists = (draft: Draft, lists: Pick<LessonDraft, 'blocks' | 'exercises'>): Draft =>
  isLesson(draft) ? { ...draft, ...lists } : { ...draft, exercises: lists.exercises };

/** For the parts of the editor that only one kind of draft has. */
export const narrowed =
  <D extends Draft>(edit: Edit<Draft>, isOwn: (draft: Draft) => draft is D): NoInfer<Edit<D>> =>
  (update) =>
    edit((draft) => (isOwn(draft) ? update(draft) : draft));

const isLike = <D extends Draft>(draft: Draft, other: D): draft is D =>
  isLesson(draft) === isLesson(other);

/** For the parts that both kinds share. */
export const widened =
  <D extends Draft>(edit: Edit<D>): Edit<Draft> =>
  (update) =>
    edit((current) => {
      const next = update(current);
      return isLike(next, current) ? next : current;
    });
