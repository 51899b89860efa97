import type { Exercise, Language } from '@icc/domain';

/** How an exercise differs from what the file said. */
export type Note = 'name' | 'feedback' | 'partCredit' | 'formatting' | 'embedded';

/** Why some lines made no exercise. */
export type Reason =
  | 'category'
  | 'notAQuestion'
  | 'braces'
  | 'tooFewChoices'
  | 'sameChoices'
  | 'noRightAnswer'
  | 'noQuestion'
  | 'noAnswerLine'
  | 'notANumber'
  | 'severalNumbers'
  | 'wildcard'
  | 'unfinished'
  | 'tooLong'
  | 'heading'
  | 'noWord'
  | 'noMeaning'
  | 'repeated'
  | 'severalLines'
  | 'noRoom'
  | 'otherColumn';

export interface Made {
  line: number;
  exercise: Exercise;
  notes: Note[];
}

export interface LeftOut {
  line: number;
  text: string;
  reason: Reason;
}

/** Every line that holds anything, comments apart, is accounted for in one of these lists. */
export interface Report {
  made: Made[];
  leftOut: LeftOut[];
}

export interface Target {
  /** The language in which the prompts and meanings are written. */
  language: Language;
  isTest: boolean;
  newId: () => string;
}
