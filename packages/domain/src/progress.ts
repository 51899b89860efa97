import { percentOf } from './score';

export const LESSON_STATUSES = ['notStarted', 'inProgress', 'completed'] as const;
export type LessonStatus = (typeof LESSON_STATUSES)[number];

export interface StudyFacts {
  started: boolean;
  /** A completed lesson stays completed, whatever its teacher adds later. */
  wasCompleted: boolean;
  completedBlocks: number;
  totalBlocks: number;
  hasTest: boolean;
  testSubmitted: boolean;
}

export function lessonStanding(facts: StudyFacts): { status: LessonStatus; percent: number } {
  const { started, wasCompleted, completedBlocks, totalBlocks, hasTest, testSubmitted } = facts;
  if (!started) return { status: 'notStarted', percent: 0 };

  const allViewed = completedBlocks >= totalBlocks;
  if (wasCompleted || (allViewed && (testSubmitted || !hasTest))) {
    return { status: 'completed', percent: 100 };
  }
  return {
    status: 'inProgress',
    percent: allViewed ? 100 : percentOf(completedBlocks, totalBlocks),
  };
}
