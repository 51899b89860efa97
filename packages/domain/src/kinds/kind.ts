import type { Schema } from 'yup';
import type { Slip } from '../arabic';
import type { Reader } from '../content/localised';
import type { ProblemCode } from '../content/problems';
import type { Random } from '../random';

/** `missed` is a right item that the student left out, so it gives away part of the key. */
export type Verdict = 'right' | 'wrong' | 'missed';

/** The verdict on one choice, gap, tile or letter. */
export interface PartMark {
  id: string;
  verdict: Verdict;
  slip?: Slip;
}

/** The exact fraction `earned / outOf` of an exercise's points. */
export interface AutoMark {
  earned: number;
  outOf: number;
  parts: PartMark[];
}

export interface Content<Question, Key> {
  question: Question;
  key: Key;
}

/** All the logic of one exercise kind. */
export interface KindLogic<Question, Key, Answer> {
  /** What a student may see. Like `key`, it accepts an unfinished draft. */
  question: Schema<Question>;
  key: Schema<Key>;
  answer: Schema<Answer>;
  /** False where the kind's standard instruction is enough. */
  needsPrompt: boolean;
  /** For a kind that needs none as a rule: true where this question doesn't say what to do. */
  isUnclearAlone?: (question: Question) => boolean;
  blank: () => Content<Question, Key>;
  problems: (content: Content<Question, Key>) => ProblemCode[];
  /** Shuffles and renames items whose order or ids would give away the key. */
  disguise?: (content: Content<Question, Key>, random: Random) => Content<Question, Key>;
  /** Whether every part is answered, rightly or not. */
  isComplete: (question: Question, answer: Answer) => boolean;
  mark: ((content: Content<Question, Key>, answer: Answer) => AutoMark) | 'byTeacher';
  /** An answer that earns full marks, which the player draws as the correction. */
  solution?: (content: Content<Question, Key>) => Answer;
  /** Widens the key so that one typed part of this answer counts as right. */
  accept?: (key: Key, answer: Answer, partId: string) => Key;
  /** The answer as one line of plain text. */
  summarise: (question: Question, answer: Answer, reader: Reader) => string;
}

export const defineKind = <Question, Key, Answer>(
  schemas: { question: Schema<Question>; key: Schema<Key>; answer: Schema<Answer> },
  logic: NoInfer<Omit<KindLogic<Question, Key, Answer>, 'question' | 'key' | 'answer'>>,
): KindLogic<Question, Key, Answer> => ({ ...schemas, ...logic });
