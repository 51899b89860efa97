import type { QuestionResult, WrongAnswer } from '@icc/api';
import {
  kinds,
  mistakesIn,
  type AnswerOf,
  type Outcome,
  type PartMark,
  type Reader,
} from '@icc/domain';
import type { ExerciseRevision } from '../courses/exercise-revisions';

const MOST_WRONG_ANSWERS = 5;

interface Answered {
  id: string;
  take: number;
  outcome: Outcome;
  /** Read only where the app found fault with it. */
  answer: AnswerOf | null;
  parts: PartMark[] | null;
  isBlank: boolean;
}

function commonestMistakes(exercise: ExerciseRevision, answers: Answered[], reader: Reader) {
  const isAcceptable = kinds[exercise.kind].accept !== undefined;
  const counted = new Map<string, WrongAnswer>();

  for (const { id: attemptId, take, outcome, answer, parts } of answers) {
    if (outcome === 'right' || !answer || !parts) continue;
    for (const mistake of mistakesIn(exercise, { answer, parts }, reader)) {
      const name = [mistake.partId, mistake.rule, mistake.given.normalize().toLowerCase()].join();
      const example = isAcceptable ? { attemptId, take } : null;
      const first = counted.get(name) ?? { ...mistake, example, students: 0 };
      counted.set(name, { ...first, students: first.students + 1 });
    }
  }
  return [...counted.values()].sort((a, b) => b.students - a.students).slice(0, MOST_WRONG_ANSWERS);
}

function tallyOf(answers: Answered[]): QuestionResult['tally'] {
  const tally = { right: 0, partly: 0, wrong: 0, unanswered: 0, awaiting: 0 };
  for (const { outcome, isBlank } of answers) {
    if (outcome === 'wrong' && isBlank) tally.unanswered += 1;
    else tally[outcome === 'handedBack' ? 'awaiting' : outcome] += 1;
  }
  return tally;
}

export const resultOf = (exercise: ExerciseRevision, answers: Answered[], reader: Reader) => ({
  exercise,
  tally: tallyOf(answers),
  wrongAnswers: commonestMistakes(exercise, answers, reader),
});
