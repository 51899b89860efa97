import type { CorrectedItem, CorrectionRow } from '@icc/api';
import type { Student } from '../student';
import type { Write } from '../writes';
import { amendHomeCards } from './home';

/** A list of corrections as it stands after these writes, whether or not they have arrived. */
export function correctionsAfter(rows: CorrectionRow[], writes: readonly Write[]) {
  const redone = writes.flatMap((w) => (w.type === 'redoAttempt' ? w.payload.attemptId : []));
  const seen = writes.flatMap((w) => (w.type === 'seeFeedback' ? w.payload.feedbackId : []));
  return rows
    .filter(({ attemptId }) => !redone.includes(attemptId))
    .map((row) => (seen.includes(row.feedbackId) ? { ...row, isSeen: true } : row));
}

export async function settleCorrections(student: Student, write: Write) {
  await student.cache.amend(student.reads.corrections().queryKey, (page) => ({
    ...page,
    corrections: correctionsAfter(page.corrections, [write]),
  }));
  await amendHomeCards(student, (card) => ({
    ...card,
    corrections: card.corrections && correctionsAfter(card.corrections, [write]),
  }));
}

export async function settleRedo(
  student: Student,
  write: Write<'redoAttempt'>,
  item: CorrectedItem | null,
) {
  const { queryKey } = student.reads.correctedItem(write.payload.classId, write.payload.attemptId);
  if (item) await student.cache.amend(queryKey, () => ({ item }));
  await settleCorrections(student, write);
  // The test, lesson or homework that holds the answer has a new score too.
  void student.cache.refresh();
}
