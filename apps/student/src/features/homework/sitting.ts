import type { AnswerOf, PublishedExercise } from '@icc/domain';
import type { Homework } from '../../offline';
import { isAnswered, markOnDevice, type MarkedAnswer } from '../../players/answers';
import { draftKey, type Sitting } from '../work/sitting/sitting';
import type { Draft, WorkInHand } from '../work/work-in-hand';

type DraftOf = (key: string) => Draft | undefined;

export interface Task {
  exercise: PublishedExercise;
  answer: AnswerOf | null;
  /** Once there is a mark, the answer stands. */
  marked: MarkedAnswer | null;
  isDone: boolean;
}

export function taskOf(exercise: PublishedExercise, draft?: Draft): Task {
  const answer = draft?.answer ?? null;
  const marked = draft?.isChecked ? markOnDevice(exercise, answer) : null;
  return { exercise, answer, marked, isDone: isAnswered(exercise, answer) };
}

/** A teacher's edit reaches a homework in progress, unless it would cost an answer. */
export function withEdits(sitting: Sitting, homework: Homework, draftOf: DraftOf): Sitting {
  const { revisionId: homeworkRevisionId, exercises } = homework;
  const losesAnswer = sitting.exercises.some(
    (asked) =>
      draftOf(draftKey(sitting, asked)) &&
      !exercises.some(({ revisionId }) => revisionId === asked.revisionId),
  );
  const mayChange = 'homeworkId' in sitting && !sitting.isClosed && !losesAnswer;
  return mayChange ? { ...sitting, homeworkRevisionId, exercises } : sitting;
}

/** Begins a homework, or takes it up again. Rejects if the device can't keep it. */
export async function openSitting(
  { sittings, drafts }: WorkInHand,
  homework: Homework,
  id: string,
) {
  const fresh: Sitting = {
    id,
    classId: homework.class.id,
    homeworkId: homework.id,
    homeworkRevisionId: homework.revisionId,
    exercises: homework.exercises,
    startedAt: Date.now(),
    minutes: null,
    isClosed: false,
  };
  await sittings.add(homework.id, fresh);
  const sitting = withEdits(sittings.get(homework.id) ?? fresh, homework, drafts.get);
  await sittings.set(homework.id, sitting);
  return sitting;
}
