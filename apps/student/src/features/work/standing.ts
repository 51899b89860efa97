import { isKind, type PublishedExercise } from '@icc/domain';
import type { Lesson, PendingWrite } from '../../offline';
import { markOnDevice, type MarkedAnswer } from '../../players/answers';

// The lesson as the server last gave it, with what is still in the outbox laid over it.

export const uploadsOf = (workId: string | undefined, pending: readonly PendingWrite[]) =>
  pending.filter((write) => write.type === 'uploadTake' && write.payload.workId === workId);

export interface SavedAttempt {
  take: number;
  marked: MarkedAnswer;
  /** The attempt or its recording, until the server has both. */
  unsent: PendingWrite[];
}

export function savedAttempt(
  exercise: PublishedExercise,
  { attempts }: Pick<Lesson, 'attempts'>,
  pending: readonly PendingWrite[],
): SavedAttempt | null {
  const sent = attempts.find(
    ({ exerciseRevisionId }) => exerciseRevisionId === exercise.revisionId,
  );
  const queued = pending
    .filter((write) => write.type === 'submitAttempt')
    .filter(({ payload }) => payload.exerciseRevisionId === exercise.revisionId)
    .at(-1);

  if (queued && queued.payload.take >= (sent?.take ?? 0) && isKind(exercise.kind)) {
    const { take, answer } = queued.payload;
    return { take, marked: markOnDevice(exercise, answer), unsent: [queued] };
  }
  return sent ? { take: sent.take, marked: sent, unsent: uploadsOf(sent.id, pending) } : null;
}

export function testStanding(
  lesson: Pick<Lesson, 'id' | 'class' | 'triesLeft' | 'submission'>,
  pending: readonly PendingWrite[],
) {
  // A sitting whose reply was lost is in the outbox, but the server has counted it already.
  const queued = pending.filter(
    ({ id, type, payload }) =>
      type === 'submitTest' && payload.lessonId === lesson.id && id !== lesson.submission?.id,
  );
  return {
    queued,
    triesLeft: lesson.class.isArchived ? 0 : Math.max(lesson.triesLeft - queued.length, 0),
    latestId: queued.at(-1)?.id ?? lesson.submission?.id,
  };
}
