import { targetOf, type Item } from '@icc/domain';
import { without } from '../edit';
import type { ContentOf } from '../editor';

type Linked = ContentOf<'matching' | 'sorting'>;

export const itemsOf = ({ question, key }: Linked, targetId: string): Item[] =>
  question.items.filter(({ id }) => targetOf(key, id) === targetId);

export const withTarget = ({ question, key }: Linked, target: Item): Linked => ({
  question: { ...question, targets: [...question.targets, target] },
  key,
});

export const withItem = ({ question, key }: Linked, item: Item, targetId: string): Linked => ({
  question: { ...question, items: [...question.items, item] },
  key: { links: [...key.links, { itemId: item.id, targetId }] },
});

export const withoutItem = ({ question, key }: Linked, id: string): Linked => ({
  question: { ...question, items: without(question.items, id) },
  key: { links: key.links.filter(({ itemId }) => itemId !== id) },
});

/** The items that belong to the target go with it. */
export const withoutTarget = ({ question, key }: Linked, id: string): Linked => ({
  question: {
    items: question.items.filter((item) => targetOf(key, item.id) !== id),
    targets: without(question.targets, id),
  },
  key: { links: key.links.filter(({ targetId }) => targetId !== id) },
});
