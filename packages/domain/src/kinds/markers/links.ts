import type { InferType } from 'yup';
import { isEmptyCue, itemSchema } from '../../content/cue';
import type { Reader } from '../../content/localised';
import { LIMITS } from '../../limits';
import { shuffled, type Random } from '../../random';
import { itemId, list, record } from '../../validation/fields';
import type { AutoMark, Content } from '../kind';
import { withFreshIds } from './disguise';
import { areTwins, findById, labelOf } from './items';
import { partByPart, verdictOf } from './tally';

const question = record({
  items: list(itemSchema, LIMITS.tiles),
  /** What items are linked to: their partners in matching, and the groups in sorting. */
  targets: list(itemSchema, LIMITS.tiles),
});

const linked = record({
  links: list(record({ itemId: itemId(), targetId: itemId() }), LIMITS.tiles),
});

type Question = InferType<typeof question>;
export type Links = InferType<typeof linked>;

export const targetOf = (given: Links | null, id: string): string | undefined =>
  given?.links.find((link) => link.itemId === id)?.targetId;

const isComplete = ({ items, targets }: Question, given: Links) =>
  items.every(({ id }) => findById(targets, targetOf(given, id)));

const pairsOf = ({ items, targets }: Question, given: Links) =>
  items.map((item) => ({ item, target: findById(targets, targetOf(given, item.id)) }));

/** What matching and sorting share. A part is an item. */
export const links = {
  schemas: { question, key: linked, answer: linked },
  isComplete,

  faults: ({ question: shown, key }: Content<Question, Links>) => ({
    tooFewItems: shown.items.length < 2,
    emptyItem: [...shown.items, ...shown.targets].some(isEmptyCue),
    unplacedItem: !isComplete(shown, key),
  }),

  /** Shuffles the items. The targets stay in the order given. */
  disguise: ({ question: shown, key }: Content<Question, Links>, random: Random) => {
    const items = withFreshIds(shuffled(shown.items, random), random);
    const targets = withFreshIds(shown.targets, random);
    const renamed = key.links.map((link) => ({
      itemId: items.rename(link.itemId),
      targetId: targets.rename(link.targetId),
    }));
    return { question: { items: items.items, targets: targets.items }, key: { links: renamed } };
  },

  /** Twins stand for each other, but each pair of the key earns its mark once. */
  mark: ({ question: shown, key }: Content<Question, Links>, given: Links): AutoMark => {
    const unclaimed = new Set(pairsOf(shown, key));
    return partByPart(
      pairsOf(shown, given).map(({ item, target }) => {
        const pair = [...unclaimed].find(
          (right) => areTwins(right.target, target) && areTwins(right.item, item),
        );
        if (pair) unclaimed.delete(pair);
        return { id: item.id, verdict: verdictOf(pair !== undefined) };
      }),
    );
  },

  summarise: ({ items, targets }: Question, given: Links, reader: Reader) =>
    items
      .map(({ id }) => [labelOf(items, id, reader), labelOf(targets, targetOf(given, id), reader)])
      .map((pair) => pair.join(' = '))
      .join(' · '),
};
