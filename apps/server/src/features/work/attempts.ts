import { refusal, type Attempt, type MarkedItem } from '@icc/api';
import {
  itemScore,
  mediaIdsIn,
  outcomeOf,
  parseAnswer,
  type AnswerOf,
  type ScoredItem,
} from '@icc/domain';
import type { Database } from '../../platform/database/connect';
import type { Operand } from '../../platform/database/prepare';
import type { AttemptStatus } from '../../platform/database/tables';
import type { ExerciseRevision } from '../courses/exercise-revisions';
import { attemptFeedback, earlierTakes } from '../review/columns';
import { markInTurn } from './marking/mark-in-turn';

function checked({ kind }: ExerciseRevision, given: unknown): AnswerOf {
  const parsed = parseAnswer(kind, given);
  if (!parsed.ok) throw refusal('INVALID_INPUT', parsed.violation);
  return parsed.value;
}

/** Checks and marks what a device sent, as the columns of its attempt. */
export async function markedColumns(exercise: ExerciseRevision, given: unknown) {
  const answer = given === null ? null : checked(exercise, given);
  const auto = await markInTurn(exercise, answer);
  const named = auto ? [] : mediaIdsIn(answer);
  const recordingIds = named.length > 0 ? named : null;
  const unmarked = recordingIds ? 'draft' : 'awaitingReview';
  const status: AttemptStatus = auto ? 'autoMarked' : unmarked;

  return {
    exerciseRevisionId: exercise.revisionId,
    answer,
    recordingIds,
    status,
    earned: auto?.earned ?? null,
    outOf: auto?.outOf ?? null,
    parts: auto?.parts ?? [],
  };
}

export const attemptsWithExercises = (db: Database) =>
  db
    .selectFrom('attempt')
    .innerJoin('exerciseRevision', 'exerciseRevision.id', 'attempt.exerciseRevisionId');

export const ATTEMPT_COLUMNS = [
  'attempt.id',
  'attempt.exerciseRevisionId',
  'attempt.take',
  'attempt.answer',
  'attempt.status',
  'attempt.earned',
  'attempt.outOf',
  'attempt.parts',
  'attempt.grade',
  'exerciseRevision.points',
  attemptFeedback.as('feedback'),
  earlierTakes.as('earlier'),
] as const;

export const latestPractice = (db: Database, studentId: Operand, lessonId: Operand) =>
  attemptsWithExercises(db)
    .where('attempt.userId', '=', studentId)
    .where('exerciseRevision.lessonId', '=', lessonId)
    .where('exerciseRevision.isTest', 'is', false)
    .distinctOn('attempt.exerciseRevisionId')
    .orderBy('attempt.exerciseRevisionId')
    .orderBy('attempt.take', 'desc')
    .orderBy('attempt.finishedAt', 'desc');

interface MarkColumns {
  points: number;
  earned: number | null;
  outOf: number | null;
  grade?: number | null;
  status: Attempt['status'];
}

export const toScoredItem = ({
  points,
  earned,
  outOf,
  grade,
  status,
}: MarkColumns): ScoredItem => ({
  points,
  auto: earned === null || outOf === null ? null : { earned, outOf },
  grade,
  isHandedBack: status === 'handedBack',
});

type AttemptRow = MarkColumns & Omit<Attempt, 'outcome' | 'score'>;

export function toAttempt(row: AttemptRow): Attempt {
  const item = toScoredItem(row);
  return { ...row, outcome: outcomeOf(item), score: itemScore(item)?.round(2).valueOf() ?? null };
}

export const toMarkedItem = ({
  exercise,
  ...row
}: AttemptRow & { exercise: ExerciseRevision }): MarkedItem => ({
  exercise,
  attempt: toAttempt(row),
});
