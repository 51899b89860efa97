import type { InferType } from 'yup';
import { fillBlanks } from './fill-blanks';
import type { KindLogic } from './kind';
import { multipleChoice } from './multiple-choice';
import { trueFalse } from './true-false';

const table = { multipleChoice, trueFalse, fillBlanks };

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
