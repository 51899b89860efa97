import type { AnswerOf, KeyOf, Kind, PartMark, QuestionOf } from '@icc/domain';
import type { ComponentType } from 'react';

/** A player is a controlled component: it fetches and saves nothing. */
export interface PlayerProps<K extends Kind> {
  question: QuestionOf<K>;
  answer: AnswerOf<K> | null;
  onChange: (answer: AnswerOf<K>) => void;
  /** Null until the answer is marked. */
  marks: PartMark[] | null;
  readOnly: boolean;
  /** Null in a test, until its right answers may be shown. */
  answerKey: KeyOf<K> | null;
  /** It draws the right answer beneath the student's, and so need not repeat the question. */
  isSolution?: boolean;
}

export type Player<K extends Kind> = ComponentType<PlayerProps<K>>;
