import type { PendingWrite } from '../../offline';

/** The hand-ins of one homework that are still in the outbox. */
export const queuedHandIns = (homeworkId: string, pending: readonly PendingWrite[]) =>
  pending.filter(
    ({ type, payload }) => type === 'submitHomework' && payload.homeworkId === homeworkId,
  );

export const byDueTime = (a: { dueAt: string }, b: { dueAt: string }) =>
  Date.parse(a.dueAt) - Date.parse(b.dueAt);
