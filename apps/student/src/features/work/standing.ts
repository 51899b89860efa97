import { isKind, type PublishedExercise } from '@icc/domain';
import type { Lesson, PendingWrite, Write } from '../../offline';
import { markOnDevice, type MarkedAnswer } from '../../players/answers';

// The lesson as the server last gave it, with what is still in the outbox laid over it.

export const uploadsOf = (workId: string | undefined, pending: readonly PendingWrite[]) =>
  pending.filter((write) => write.type === 'uploadTake' && write.payload.workId === workId);

type Attempts = Pick<Lesson, 'attempts'>;

export const sentAttempt = ({ revisionId }: PublishedExercise, { attempts }: Attempts) =>
  attempts.find(({ exerciseRevisionId }) => exerciseRevisionId === revisionId);

export const queuedAttempt = (
  { revisionId }: PublishedExercise,
  pending: readonly PendingWrite[],
) =>
  pending
    .filter((write) => write.type === 'submitAttempt')
    .filter(({ payload }) => payload.exerciseRevisionId === revisionId)
    .at(-1);

export function latestAttempt(
  exercise: PublishedExercise,
  lesson: Attempts,
  queued: Write<'submitAttempt'>['payload'] | undefined,
): { take: number; marked: MarkedAnswer } | null {
  const sent = sentAttempt(exercise, lesson);
  if (queued && queued.take >= (sent?.take ?? 0) && isKind(exercise.kind)) {
    return { take: queued.take, marked: markOnDevice(exercise, queued.answer) };
  }
  return sent ? { take: sent.take, marked: sent } : null;
}

/** The latest attempt or its recording, until the server has both. */
export function unsentAttempt(
  exercise: PublishedExercise,
  lesson: Attempts,
  pending: readonly PendingWrite[],
): PendingWrite[] {
  const [sent, queued] = [sentAttempt(exercise, lesson), queuedAttempt(exercise, pending)];
  const isNewer = queued && queued.payload.take >= (sent?.take ?? 0);
  return isNewer ? [queued] : uploadsOf(sent?.id, pending);
}

export function savedAttempt(
  exercise: PublishedExercise,
  lesson: Attempts,
  pending: readonly PendingWrite[],
) {
  const latest = latestAttempt(exercise, lesson, queuedAttempt(exercise, pending)?.payload);
  return latest && { ...latest, unsent: unsentAttempt(exercise, lesson, pending) };
}

export type SavedAttempt = NonNullable<ReturnType<typeof savedAttempt>>;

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
