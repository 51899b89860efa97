import type { InferType } from 'yup';
import { dictation } from './dictation';
import { fillBlanks } from './fill-blanks';
import { findWord } from './find-word';
import type { KindLogic } from './kind';
import { letterRecognition } from './letter-recognition';
import { listenRepeat } from './listen-repeat';
import { matching } from './matching';
import { memoryRecall } from './memory-recall';
import { multipleChoice } from './multiple-choice';
import { numeric } from './numeric';
import { recitation } from './recitation';
import { reordering } from './reordering';
import { sorting } from './sorting';
import { tableCompletion } from './table-completion';
import { tajweedSpotting } from './tajweed-spotting';
import { tracing } from './tracing';
import { trueFalse } from './true-false';
import { vowelling } from './vowelling';
import { wordBuilding } from './word-building';
import { writtenAnswer } from './written-answer';

const table = {
  multipleChoice,
  trueFalse,
  fillBlanks,
  matching,
  reordering,
  sorting,
  dictation,
  writtenAnswer,
  letterRecognition,
  tableCompletion,
  tracing,
  numeric,
  findWord,
  listenRepeat,
  recitation,
  vowelling,
  tajweedSpotting,
  wordBuilding,
  memoryRecall,
};

export type Kind = keyof typeof table;

type Shapes = {
  [K in Kind]: { [Part in 'question' | 'key' | 'answer']: InferType<(typeof table)[K][Part]> };
};
export type QuestionOf<K extends Kind> = Shapes[K]['question'];
export type KeyOf<K extends Kind> = Shapes[K]['key'];
export type AnswerOf<K extends Kind = Kind> = Shapes[K]['answer'];

/** A mapped type, so that `kinds[exercise.kind]` takes that same exercise without a cast. */
export const kinds: { [K in Kind]: KindLogic<QuestionOf<K>, KeyOf<K>, AnswerOf<K>> } = table;

/** False for a kind that is newer than this build. */
export const isKind = (name: string): name is Kind => Object.hasOwn(table, name);

export const KINDS = Object.keys(table).filter(isKind);
