import { exerciseProblems, exerciseSchema, parse, type Exercise } from '@icc/domain';
import { exerciseOf } from '../contents';
import type { LeftOut, Made, Reason, Report, Target } from '../report';
import { ANSWER_LINE, readAiken } from './aiken';
import { readGift } from './gift';
import type { Reading } from './reading';

const NAMED_PROBLEMS = ['tooFewChoices', 'sameChoices', 'noRightAnswer'] as const;

/** An imported exercise passes the same checks as one written by hand. */
function faultOf(exercise: Exercise): Reason | undefined {
  if (!parse(exerciseSchema, exercise).ok) return 'tooLong';
  const [problem] = exerciseProblems(exercise);
  return problem && (NAMED_PROBLEMS.find((named) => named === problem) ?? 'unfinished');
}

function outcomeOf({ line, text, result, notes = [] }: Reading, target: Target): Made | LeftOut {
  if (typeof result === 'string') return { line, text, reason: result };
  const exercise = exerciseOf(result.content, result.prompt, target);
  const reason = faultOf(exercise);
  return reason ? { line, text, reason } : { line, exercise, notes };
}

/** Reads Moodle's GIFT or Aiken format. */
export function readQuestions(file: string, target: Target): Report {
  // Editors put direction marks round the lines of an Arabic file.
  const lines = file.split(/\r\n?|\n/).map((text, index) => ({
    line: index + 1,
    text: text.replace(/\p{Bidi_Control}/gu, '').trim(),
  }));

  const count = (pattern: RegExp) => lines.filter(({ text }) => pattern.test(text)).length;
  const read = count(ANSWER_LINE) >= Math.max(count(/\{\s*([=~#}TF]|$)/), 1) ? readAiken : readGift;
  const outcomes = read(lines, target.language).map((reading) => outcomeOf(reading, target));
  return {
    made: outcomes.filter((outcome) => 'exercise' in outcome),
    leftOut: outcomes.filter((outcome) => 'reason' in outcome),
  };
}
