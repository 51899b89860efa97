import type { LessonProgress } from '@icc/api';
import { lessonStanding } from '@icc/domain';
import type { HomeClass } from './reads';
import type { PendingWrite, Write } from './writes';

// A write whose reply was lost is both pending and in the server's figures, so laying it over
// them twice must change nothing.

export function lessonWithWork(lesson: LessonProgress, writes: readonly Write[]): LessonProgress {
  const own = writes.filter(({ payload }) => payload.lessonId === lesson.id);
  if (own.length === 0) return lesson;

  const viewed = new Set(own.flatMap((w) => (w.type === 'viewBlocks' ? w.payload.blockIds : [])));
  const completedBlocks = Math.min(
    Math.max(lesson.completedBlocks, viewed.size),
    lesson.totalBlocks,
  );
  const standing = lessonStanding({
    ...lesson,
    completedBlocks,
    started: true,
    wasCompleted: lesson.status === 'completed',
    testSubmitted: lesson.score !== null || own.some(({ type }) => type === 'submitTest'),
  });
  return { ...lesson, completedBlocks, ...standing };
}

/** A lesson as its student should see it, whatever has yet to reach the server. */
export interface ShownLesson extends LessonProgress {
  unsent?: 'waitingTest' | 'refused';
}

export function withPendingWork(
  lesson: LessonProgress,
  pending: readonly PendingWrite[],
): ShownLesson {
  const own = pending.filter(({ payload }) => payload.lessonId === lesson.id);
  const onItsWay = own.filter(({ status }) => status !== 'refused');
  const shown = lessonWithWork(lesson, onItsWay);
  if (onItsWay.length < own.length) return { ...shown, unsent: 'refused' };
  return own.some(({ type }) => type === 'submitTest')
    ? { ...shown, unsent: 'waitingTest' }
    : shown;
}

export const countCompleted = (lessons: readonly LessonProgress[]): number =>
  lessons.filter(({ status }) => status === 'completed').length;

/**
 * Moves a Home card on to where its lessons stand. The list may be an older copy than the card,
 * so it never moves the card back.
 */
export function cardWithLessons(card: HomeClass, lessons: readonly LessonProgress[]): HomeClass {
  const completedCount = countCompleted(lessons);
  if (completedCount <= card.completedCount) return card;

  const next = lessons.find(({ status }) => status !== 'completed');
  return {
    ...card,
    completedCount: Math.min(completedCount, card.lessonCount),
    nextLesson: next ? { id: next.id, title: next.title } : null,
  };
}
