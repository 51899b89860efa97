import {
  blanksFrom,
  choicesFrom,
  cueIn,
  linksFrom,
  type Exercise,
  type KeyOf,
  type Kind,
  type Language,
  type QuestionOf,
} from '@icc/domain';
import type { Target } from './report';

export type Content = { [K in Kind]: { kind: K; question: QuestionOf<K>; key: KeyOf<K> } }[Kind];

export const exerciseOf = (
  content: Content,
  prompt: string,
  { language, isTest, newId }: Target,
): Exercise => ({
  ...content,
  id: newId(),
  prompt: cueIn(language, prompt),
  points: 1,
  isTest,
});

/** Choices such as "none of the above" only make sense where they were written. */
const POINTS_AT_OTHERS =
  /\b(above|ci-dessus|précédent)|\b[A-E] (and|or|et|ou) [A-E]\b|(ما|مما) سبق|مندرجہ بالا/;

export function choosing(
  options: { text: string; isRight: boolean }[],
  language: Language,
): Content {
  const { question, key } = choicesFrom(
    options.map(({ text, isRight }) => [cueIn(language, text), isRight]),
  );
  const keepOrder = options.some(({ text }) => POINTS_AT_OTHERS.test(text));
  return { kind: 'multipleChoice', question: { ...question, keepOrder }, key };
}

/** A pair with no first half offers its second as a decoy. */
export const pairing = (pairs: [string, string][], language: Language): Content => ({
  kind: 'matching',
  ...linksFrom(
    pairs.map(([item, target]) => [cueIn(language, target), item ? [cueIn(language, item)] : []]),
  ),
});

export const filling = (accepted: string[], before = '', after = ''): Content => ({
  kind: 'fillBlanks',
  ...blanksFrom([before, accepted, after]),
});
