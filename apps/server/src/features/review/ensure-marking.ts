import { refusal, type Marking } from '@icc/api';
import { arePinnedIn, recitedLines, type Pin } from '@icc/domain';
import type { Database } from '../../platform/database/connect';
import { exerciseRevisionJson } from '../courses/exercise-revisions';
import { attemptsWithExercises } from '../work/attempts';
import type { LockedAttempt } from './review-item';

function ensureMark({ points, earned }: LockedAttempt, { grade, isHandedBack }: Marking) {
  const path = 'marking.grade';
  if (grade === null) {
    if (!isHandedBack && earned === null)
      throw refusal('INVALID_INPUT', { path, rule: 'required' });
  } else if (isHandedBack) throw refusal('INVALID_INPUT', { path, rule: 'noneWhenHandedBack' });
  else if (grade > points) throw refusal('INVALID_INPUT', { path, rule: 'max', limit: points });
}

async function ensureWordsRecited(trx: Database, attemptId: string, pins: Pin[]) {
  if (!pins.some(({ word }) => word)) return;
  const { exercise } = await attemptsWithExercises(trx)
    .where('attempt.id', '=', attemptId)
    .select(exerciseRevisionJson.as('exercise'))
    .executeTakeFirstOrThrow();

  if (!arePinnedIn(recitedLines(exercise), pins)) {
    throw refusal('INVALID_INPUT', { path: 'marking.pins', rule: 'recitedWord' });
  }
}

/** Refuses a mark that doesn't fit its answer. */
export async function ensureMarking(trx: Database, attempt: LockedAttempt, marking: Marking) {
  ensureMark(attempt, marking);
  await ensureWordsRecited(trx, attempt.id, marking.pins);
}
