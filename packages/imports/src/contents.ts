import {
  DEFAULT_TEXT_RULES,
  newItem,
  newItemId,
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
  prompt: { text: prompt ? { [language]: prompt } : {} },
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
  const choices = options.map(({ text }) => newItem({ [language]: text }));
  const choiceIds = choices.filter((_, index) => options[index]?.isRight).map(({ id }) => id);
  const keepOrder = options.some(({ text }) => POINTS_AT_OTHERS.test(text));
  return {
    kind: 'multipleChoice',
    question: { choices, several: choiceIds.length > 1, keepOrder },
    key: { choiceIds },
  };
}

/** A pair with no first half offers its second as a decoy. */
export function pairing(pairs: [string, string][], language: Language): Content {
  const rows = pairs.map(([item, target]) => ({
    item: item ? newItem({ [language]: item }) : null,
    target: newItem({ [language]: target }),
  }));
  return {
    kind: 'matching',
    question: {
      items: rows.flatMap(({ item }) => item ?? []),
      targets: rows.map(({ target }) => target),
    },
    key: {
      links: rows.flatMap(({ item, target }) =>
        item ? { itemId: item.id, targetId: target.id } : [],
      ),
    },
  };
}

export function filling(accepted: string[], before = '', after = ''): Content {
  const gap = { id: newItemId(), text: null };
  const piece = (text: string) => (text ? [{ id: newItemId(), text }] : []);
  return {
    kind: 'fillBlanks',
    question: { pieces: [...piece(before), gap, ...piece(after)] },
    key: { rules: DEFAULT_TEXT_RULES, fields: [{ id: gap.id, accepted }] },
  };
}
