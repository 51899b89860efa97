import type { PendingWrite } from '../../offline';

/** The unsent entries of one kind that belong to one lesson, homework or class. */
export interface Pile {
  key: string;
  first: PendingWrite;
  writes: PendingWrite[];
}

export function pilesOf(pending: readonly PendingWrite[]): Pile[] {
  const piles = new Map<string, Pile>();
  for (const write of pending) {
    const { type, payload } = write;
    const owner = 'homeworkId' in payload ? payload.homeworkId : payload.lessonId;
    const key = `${type}/${owner ?? payload.classId}`;
    const pile = piles.get(key) ?? { key, first: write, writes: [] };
    pile.writes.push(write);
    piles.set(key, pile);
  }
  return [...piles.values()];
}
