import type { Submission } from '@icc/api';
import type { Student } from '../student';
import type { Write } from '../writes';
import { amendHomeCards } from './home';

/** Null is the receipt for homework that is no longer set. */
export async function settleHandIn(
  student: Student,
  { payload: { classId, homeworkId } }: Write<'submitHomework'>,
  submission: Submission | null,
) {
  const { cache, reads } = student;
  const withHandIn = <T extends { dueAt: string; handIn: Submission | null }>(held: T): T => {
    if (held.handIn || !submission) return held;
    return { ...held, handIn: { ...submission, isLate: submission.finishedAt > held.dueAt } };
  };

  await cache.amend(reads.homework(classId, homeworkId).queryKey, withHandIn);
  await cache.amend(reads.homeworkList().queryKey, (list) => ({
    ...list,
    homework: list.homework.map((row) => (row.id === homeworkId ? withHandIn(row) : row)),
  }));
  await amendHomeCards(student, (card) => ({
    ...card,
    dueHomework: card.dueHomework.filter(({ id }) => id !== homeworkId),
  }));
  void cache.fetchAhead(reads.homework(classId, homeworkId));
}
